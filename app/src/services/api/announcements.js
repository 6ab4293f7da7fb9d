/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<{ items: Schemas['Announcement'][], nextCursor: string | null }>} */
export function fetchAnnouncements(apiClient, page) {
  return apiClient.get('/announcements', page);
}

/** @returns {Promise<Schemas['Announcement']>} */
export function fetchAnnouncement(apiClient, announcementId) {
  return apiClient.get(`/announcements/${encodeURIComponent(announcementId)}`);
}

/** @returns {Promise<Schemas['Announcement']>} */
export function markAnnouncementRead(apiClient, announcementId) {
  return apiClient.put(`/announcements/${announcementId}/read`);
}
