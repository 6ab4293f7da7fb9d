import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useFormatters } from '../../hooks/useFormatters';
import { useWindowSize } from '../../hooks/useWindowSize';
import AppText from '../AppText';
import Logo from '../Logo';

const MAX_HERO_TEXT_LENGTH = 6;

export default function PointsBalanceCard() {
  const { data: account } = useAccount();
  const { formatNumber } = useFormatters();
  const { isShort } = useWindowSize();
  const balance = account && formatNumber(account.pointsBalance);

  return (
    <View
      accessible
      aria-label={`Points balance, ${balance ?? 'not loaded'}`}
      style={[styles.card, isShort && styles.compactCard]}
    >
      <View style={styles.text}>
        <AppText variant={isShort ? 'caption' : 'body'} color="primarySoft">
          Points balance
        </AppText>
        <AppText
          variant={isShort || balance?.length > MAX_HERO_TEXT_LENGTH ? 'display' : 'hero'}
          color="textInverse"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.25}
        >
          {balance ?? '–'}
        </AppText>
      </View>
      <Logo width={isShort ? 80 : 124} outlineColor={colors.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 20,
    borderRadius: radii.sheet,
    backgroundColor: colors.primary,
  },
  compactCard: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
  text: { flex: 1 },
});
