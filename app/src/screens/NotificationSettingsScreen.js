import AppText from '../components/AppText';
import Card from '../components/Card';
import InlineQueryContent from '../components/InlineQueryContent';
import NotificationSwitch from '../components/notifications/NotificationSwitch';
import PushPermissionCard from '../components/notifications/PushPermissionCard';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import Section from '../components/Section';
import StackHeader from '../components/StackHeader';
import { useAccount } from '../hooks/useAccount';

export default function NotificationSettingsScreen() {
  const accountQuery = useAccount();

  return (
    <Screen
      header={<StackHeader title="Notification settings" />}
      offlineMessage="Connect to change your choices."
    >
      <ScrollContent refetch={accountQuery.refetch}>
        <PushPermissionCard />
        <Section title="Tell me about">
          <InlineQueryContent query={accountQuery} subject="your choices">
            {(account) => (
              <Card hasDividers>
                <NotificationSwitch
                  account={account}
                  field="notifyOrders"
                  icon="receipt"
                  title="Orders"
                  subtitle="Each step, through to delivery"
                />
                <NotificationSwitch
                  account={account}
                  field="notifyAnnouncements"
                  icon="megaphone"
                  title="News and offers"
                  subtitle="Everything new in Updates"
                />
              </Card>
            )}
          </InlineQueryContent>
          <AppText variant="caption" color="textMuted">
            These choices apply to all your signed-in phones.
          </AppText>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
