import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';
import { useAccount } from '../hooks/useAccount';
import { useFormatters } from '../hooks/useFormatters';
import { useRefetchOnFocus } from '../hooks/useRefetchOnFocus';
import AccountName from './AccountName';
import AppText from './AppText';
import CartButton from './CartButton';
import Icon from './Icon';
import IconButton from './IconButton';
import Touchable from './Touchable';

/** The account's name, points, unread updates and cart. */
export default function AccountBar() {
  const navigation = useNavigation();
  const { formatCount, formatNumber } = useFormatters();
  const accountQuery = useAccount();
  useRefetchOnFocus(accountQuery);
  const account = accountQuery.data;
  const unreadCount = account?.unreadAnnouncementCount ?? 0;

  return (
    <View style={styles.bar}>
      <View style={styles.name}>
        <AccountName account={account} isLoading={accountQuery.isLoading} />
      </View>
      {account && (
        <Touchable
          label={`${formatCount(account.pointsBalance, 'point')}, open Rewards`}
          onPress={() => navigation.navigate('Rewards')}
          hitSlop={spacing.sm}
          style={styles.points}
        >
          <Icon name="star" size={14} color="accent" />
          <AppText variant="bodyStrong" color="accent" maxFontSizeMultiplier={1.25}>
            {formatNumber(account.pointsBalance)}
          </AppText>
        </Touchable>
      )}
      <IconButton
        icon="notifications-outline"
        label={`Updates, ${unreadCount} unread`}
        badgeCount={unreadCount}
        onPress={() => navigation.navigate('Updates')}
      />
      <CartButton />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs, paddingLeft: spacing.lg },
  name: { flex: 1 },
  points: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.accentSoft,
  },
});
