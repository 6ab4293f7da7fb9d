export const ANNOUNCEMENT_TAGS = {
  announcement: { title: 'Announcement', tone: 'primary' },
  promotion: { title: 'Promotion', tone: 'accent' },
  product: { title: 'Product', tone: 'success' },
};
