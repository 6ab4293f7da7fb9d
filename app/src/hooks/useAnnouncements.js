import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import {
  fetchAnnouncement,
  fetchAnnouncements,
  markAnnouncementRead,
} from '../services/api/announcements';
import { PAGED_QUERY_OPTIONS } from '../utils/paging';
import { invalidateAccount } from './useAccount';
import { useIsOffline } from './useIsOffline';

const FEED_KEY = ['announcements'];
// A malformed id can arrive in a link.
const UNAVAILABLE_ERROR_CODES = ['not_found', 'validation_failed'];

function getAnnouncementKey(announcementId) {
  return ['announcement', announcementId];
}

function findFeedItem(feed, announcementId) {
  return feed?.pages.flatMap((page) => page.items).find(({ id }) => id === announcementId);
}

function replaceFeedItem(feed, announcement) {
  const pages = feed.pages.map((page) => ({
    ...page,
    items: page.items.map((item) => (item.id === announcement.id ? announcement : item)),
  }));
  return { ...feed, pages };
}

export function invalidateAnnouncements(queryClient) {
  queryClient.invalidateQueries({ queryKey: FEED_KEY });
}

export function useAnnouncements() {
  const { apiClient } = useServices();
  return useInfiniteQuery({
    ...PAGED_QUERY_OPTIONS,
    queryKey: FEED_KEY,
    queryFn: ({ pageParam: cursor }) => fetchAnnouncements(apiClient, { cursor }),
  });
}

/** Starts from the feed's copy. The data is null once the announcement has been withdrawn. */
export function useAnnouncement(announcementId) {
  const { apiClient } = useServices();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getAnnouncementKey(announcementId),
    queryFn: () =>
      fetchAnnouncement(apiClient, announcementId).catch((error) => {
        if (UNAVAILABLE_ERROR_CODES.includes(error.code)) return null;
        throw error;
      }),
    initialData: () => findFeedItem(queryClient.getQueryData(FEED_KEY), announcementId),
    staleTime: 0,
  });
}

/** Marks the open announcement read as soon as there is a connection. A failure leaves it unread. */
export function useMarkAnnouncementRead(announcement) {
  const { apiClient } = useServices();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const { mutate: markRead } = useMutation({
    mutationFn: (announcementId) => markAnnouncementRead(apiClient, announcementId),
    async onSuccess(readAnnouncement) {
      const queryKey = getAnnouncementKey(readAnnouncement.id);
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, readAnnouncement);
      queryClient.setQueryData(FEED_KEY, (feed) => feed && replaceFeedItem(feed, readAnnouncement));
    },
    onSettled() {
      invalidateAnnouncements(queryClient);
      invalidateAccount(queryClient);
    },
  });

  const unreadId = announcement?.isRead === false ? announcement.id : null;
  useEffect(() => {
    if (unreadId && !isOffline) markRead(unreadId);
  }, [unreadId, isOffline, markRead]);
}
