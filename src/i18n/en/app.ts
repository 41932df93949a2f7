export default {
  crashTitle: 'This screen stopped working',
  tabWithBadge: '{{label}}, {{badgeCount}} new',
  channels: { messages: 'Messages', activity: 'Requests and updates' },
  errors: {},
};
