import EmptyState from '../components/EmptyState';
import PushPrompt from '../components/notifications/PushPrompt';
import QueryList from '../components/QueryList';
import Screen from '../components/Screen';
import SkeletonCards from '../components/SkeletonCards';
import StackHeader from '../components/StackHeader';
import UpdateCard from '../components/updates/UpdateCard';
import { useAccount } from '../hooks/useAccount';
import { useAnnouncements } from '../hooks/useAnnouncements';
import { useIsPushPromptVisible } from '../hooks/usePushPermission';
import { useRefetchWithAccount } from '../hooks/useRefetchWithAccount';

function renderAnnouncement(announcement) {
  return <UpdateCard announcement={announcement} />;
}

export default function UpdatesScreen({ navigation }) {
  const feedQuery = useAnnouncements();
  const refetch = useRefetchWithAccount(feedQuery);
  const unreadCount = useAccount().data?.unreadAnnouncementCount;
  const isPushPromptVisible = useIsPushPromptVisible();

  return (
    <Screen
      header={<StackHeader title="Updates" caption={unreadCount > 0 && `${unreadCount} unread`} />}
    >
      <QueryList
        query={feedQuery}
        refetch={refetch}
        subject="updates"
        renderItem={renderAnnouncement}
        header={isPushPromptVisible && <PushPrompt />}
        skeleton={
          <>
            <SkeletonCards count={1} pictureHeight={158} lineCount={3} />
            <SkeletonCards lineCount={3} />
          </>
        }
        empty={
          <EmptyState
            icon="megaphone-outline"
            title="No updates yet"
            message="Offers, new products and company news will appear here."
            actionTitle="Browse the Shop"
            onAction={() => navigation.popTo('Tabs', { screen: 'Shop' })}
          />
        }
      />
    </Screen>
  );
}
