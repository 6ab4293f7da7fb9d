import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, spacing } from '../../constants/theme';
import AppText from '../AppText';
import Skeleton from '../Skeleton';

const DROP_PATH = 'M10 2C10 2 2.5 9.6 2.5 14.6a7.5 7.5 0 0 0 15 0C17.5 9.6 10 2 10 2Z';

/** Each of `amounts` is `{ title, text, variant, width }`. `isPending` shows skeletons for them. */
export default function ColorantRow({ line, amounts, isPending }) {
  const amountLabels = amounts.map(({ title, text }) => `${text} for ${title}`);
  const label = [line.colorantCode, line.colorantName, ...amountLabels].join(', ');

  return (
    <View accessible aria-label={isPending ? 'Loading' : label} style={styles.row}>
      <View style={styles.colorant}>
        <Svg width={20} height={24} aria-hidden>
          <Path
            d={DROP_PATH}
            fill={line.colorantHex ?? colors.surfaceMuted}
            stroke={colors.text}
            strokeOpacity={0.2}
          />
        </Svg>
        <View style={styles.names}>
          <AppText variant="bodyStrong">{line.colorantCode}</AppText>
          <AppText variant="caption" color="textMuted">
            {line.colorantName}
          </AppText>
        </View>
      </View>
      <View style={styles.amounts}>
        {amounts.map(({ title, text, variant, width }) => (
          <View key={title} style={[styles.amount, { minWidth: width }]}>
            {isPending ? (
              <Skeleton width={width - spacing.md} height={20} />
            ) : (
              <AppText variant={variant} isNumeric>
                {text}
              </AppText>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  colorant: {
    flexGrow: 1,
    flexBasis: 84,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  names: { flex: 1 },
  amounts: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginLeft: 'auto',
  },
  amount: { minHeight: 28, alignItems: 'flex-end', justifyContent: 'center' },
});
