/** Returns the route that a notification opens, or null if this version cannot open it. */
export function getPushRoute({ type, orderId, announcementId }) {
  if (type === 'order' && orderId) return { name: 'OrderDetail', params: { orderId } };
  if (type === 'announcement' && announcementId) {
    return { name: 'UpdateDetail', params: { announcementId } };
  }
  return null;
}
