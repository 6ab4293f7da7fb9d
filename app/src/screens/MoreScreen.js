import Constants from 'expo-constants';
import { useState } from 'react';
import FirmAvatar from '../components/account/FirmAvatar';
import MenuRow from '../components/account/MenuRow';
import SupportCard from '../components/account/SupportCard';
import AppText from '../components/AppText';
import Card from '../components/Card';
import ConfirmDialog from '../components/ConfirmDialog';
import ListRow from '../components/ListRow';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import TabHeader from '../components/TabHeader';
import { useAccount } from '../hooks/useAccount';
import { useFormatters } from '../hooks/useFormatters';
import { useSignOut } from '../hooks/useSession';

export default function MoreScreen({ navigation: { navigate } }) {
  const { data: account, refetch } = useAccount();
  const { formatCount } = useFormatters();
  const signOut = useSignOut();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const unreadCount = account?.unreadAnnouncementCount;

  return (
    <Screen header={<TabHeader title="More" />}>
      <ScrollContent refetch={refetch}>
        <Card>
          <ListRow
            label="Profile and addresses"
            leading={<FirmAvatar firmName={account?.firmName} />}
            title={account?.firmName ?? 'Your firm'}
            subtitle="Profile and addresses"
            onPress={() => navigate('Profile')}
          />
        </Card>
        <Card hasDividers>
          <MenuRow
            icon="bookmark"
            title="Saved formulas"
            onPress={() => navigate('SavedFormulas')}
          />
          <MenuRow
            icon="gift"
            title="Rewards"
            value={account && formatCount(account.pointsBalance, 'point')}
            onPress={() => navigate('Rewards')}
          />
          <MenuRow
            icon="megaphone"
            title="Updates"
            value={unreadCount > 0 && `${unreadCount} unread`}
            onPress={() => navigate('Updates')}
          />
          <MenuRow
            icon="notifications"
            title="Notification settings"
            onPress={() => navigate('NotificationSettings')}
          />
        </Card>
        {account && <SupportCard company={account.company} />}
        <Card hasDividers>
          <MenuRow icon="log-out" title="Sign out" onPress={() => setIsSignOutOpen(true)} />
          <MenuRow
            icon="trash"
            tone="danger"
            title="Delete account"
            onPress={() => navigate('DeleteAccount')}
          />
        </Card>
        <AppText variant="caption" color="textMuted" align="center">
          Tintwell {Constants.expoConfig.version}
        </AppText>
      </ScrollContent>
      {isSignOutOpen && (
        <ConfirmDialog
          title="Sign out?"
          message="Your cart, orders and saved items stay in your account. Everything kept on this phone is removed."
          confirmTitle="Yes, sign out"
          cancelTitle="Stay signed in"
          onConfirm={signOut}
          onCancel={() => setIsSignOutOpen(false)}
        />
      )}
    </Screen>
  );
}
