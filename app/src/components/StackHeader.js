import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import AppText from './AppText';
import IconButton from './IconButton';

/** Back and a title, then a muted `caption` or icon buttons as `children`. */
export default function StackHeader({ title, caption, children }) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
      <AppText
        variant="heading"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.25}
        style={styles.title}
      >
        {title}
      </AppText>
      {Boolean(caption) && (
        <AppText
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={1.25}
          style={styles.caption}
        >
          {caption}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  title: { flex: 1 },
  caption: { paddingHorizontal: spacing.md },
});
