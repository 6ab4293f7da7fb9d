import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';

/** Buttons side by side, the last one widest. With large text, each fills a line of its own. */
export default function ButtonRow({ children }) {
  const buttons = Children.toArray(children);
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <View key={button.key} style={button === buttons.at(-1) ? styles.main : styles.secondary}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm },
  secondary: { flexGrow: 1 },
  main: { flexGrow: 8 },
});
