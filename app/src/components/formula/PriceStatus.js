import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { formatTime } from '../../utils/dates';
import AppText from '../AppText';
import Icon from '../Icon';

const ICONS = {
  live: 'checkmark-circle',
  loading: 'sync-outline',
  offline: 'cloud-offline-outline',
  error: 'alert-circle-outline',
};
const MESSAGES = {
  loading: 'Checking the price…',
  offline: 'Prices need a connection',
  error: 'Price not checked',
};

export default function PriceStatus({ status, checkedAt }) {
  const isLive = status === 'live';
  return (
    <View style={styles.row}>
      <Icon name={ICONS[status]} size={16} color={isLive ? 'success' : 'textMuted'} />
      <AppText variant="caption" color="textMuted" style={styles.message}>
        {isLive ? `Price checked at ${formatTime(checkedAt)}` : MESSAGES[status]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  message: { flex: 1 },
});
