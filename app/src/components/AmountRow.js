import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import AppText from './AppText';

const VARIANTS = {
  plain: { titleVariant: 'body', titleColor: 'textMuted', valueVariant: 'body' },
  strong: { titleVariant: 'bodyStrong', valueVariant: 'heading' },
  total: { titleVariant: 'heading', valueVariant: 'amount' },
};

/** A title with its figure at the end of the line. Screen readers speak "Total, ₹439.00". */
export default function AmountRow({ title, value, valueColor, variant = 'plain' }) {
  const { titleVariant, titleColor, valueVariant } = VARIANTS[variant];
  return (
    <View accessible aria-label={`${title}, ${value}`} style={styles.row}>
      <AppText variant={titleVariant} color={titleColor}>
        {title}
      </AppText>
      <AppText variant={valueVariant} color={valueColor} isNumeric style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  value: { maxWidth: '100%', marginLeft: 'auto' },
});
