import EmptyState from '../components/EmptyState';
import QueryContent from '../components/QueryContent';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import SkeletonCards from '../components/SkeletonCards';
import StackHeader from '../components/StackHeader';
import UpdateArticle from '../components/updates/UpdateArticle';
import { useAnnouncement, useMarkAnnouncementRead } from '../hooks/useAnnouncements';

export default function UpdateDetailScreen({ navigation, route }) {
  const announcementQuery = useAnnouncement(route.params.announcementId);
  useMarkAnnouncementRead(announcementQuery.data);

  return (
    <Screen header={<StackHeader title="Update" />}>
      <QueryContent
        query={announcementQuery}
        subject="this update"
        skeleton={<SkeletonCards count={1} pictureHeight={158} lineCount={8} />}
      >
        {(announcement) => (
          <ScrollContent refetch={announcementQuery.refetch}>
            {announcement ? (
              <UpdateArticle announcement={announcement} />
            ) : (
              <EmptyState
                icon="megaphone-outline"
                title="No longer available"
                message="This update has been taken down."
                actionTitle="See all updates"
                onAction={() => navigation.popTo('Updates')}
              />
            )}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
