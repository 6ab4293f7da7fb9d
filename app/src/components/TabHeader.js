import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../constants/theme';
import { useIsShortWithKeyboard } from '../hooks/useIsShortWithKeyboard';
import AccountBar from './AccountBar';
import AppText from './AppText';

/** The header of a tab. `children` sit beside the title, or under it where they do not fit. */
export default function TabHeader({ title, children }) {
  // A search field and its results need the remaining height.
  if (useIsShortWithKeyboard()) return null;

  return (
    <View>
      <AccountBar />
      <View style={styles.titleRow}>
        <AppText variant="display" role="heading" maxFontSizeMultiplier={1.25}>
          {title}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    minHeight: sizes.compactControl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: 6,
  },
});
