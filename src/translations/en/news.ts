export const news = {
  title: 'News',
  sectionFilter: 'Filter by section',
  allPosts: 'All',
  clubWide: 'Club',
  unread: 'New',
  markAllRead: 'Mark all read',
  allRead: 'You’re all caught up',
  empty: {
    title: 'No news yet',
    message: 'When your club posts something, you’ll find it here.',
    refresh: 'Check again',
    showAll: 'Show all news',
  },
  unavailable: 'This post was removed, or it is meant for another section.',
};
