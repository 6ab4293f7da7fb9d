import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useWindowSize } from '../../hooks/useWindowSize';
import { formatDay } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import AppText from '../AppText';
import IconTile from '../IconTile';
import ListRow from '../ListRow';

const KINDS = {
  earned: { title: 'Earned', icon: 'cube', tone: 'success' },
  spent: { title: 'Spent', icon: 'gift', tone: 'accent' },
  refunded: { title: 'Refunded', icon: 'arrow-undo', tone: 'info' },
  adjusted: { title: 'Adjusted', icon: 'swap-vertical', tone: 'primary' },
};

/** Points that an order earned open that order. */
export default function PointTransactionRow({ transaction }) {
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const { isNarrow } = useWindowSize();
  const { amount, balanceAfter, reason, orderId, createdAt } = transaction;
  const kind = KINDS[transaction.kind];
  const dayText = formatDay(createdAt);
  const amountText = `${amount > 0 ? '+' : '−'}${formatNumber(Math.abs(amount))}`;
  const balanceText = `Balance ${formatNumber(balanceAfter)}`;

  return (
    <ListRow
      accessible
      aria-label={[reason, kind.title, dayText, amountText, balanceText].join(', ')}
      leading={!isNarrow && <IconTile icon={kind.icon} tone={kind.tone} />}
      title={reason}
      titleVariant="bodyMedium"
      subtitle={joinDetails(kind.title, dayText)}
      onPress={orderId ? () => navigation.navigate('OrderDetail', { orderId }) : undefined}
      trailing={
        <View style={styles.figures}>
          <AppText variant="bodyStrong" color={amount > 0 ? 'success' : 'text'} isNumeric>
            {amountText}
          </AppText>
          <AppText variant="small" color="textMuted" align="right" isNumeric>
            {balanceText}
          </AppText>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  figures: { maxWidth: '45%', alignItems: 'flex-end' },
});
