export default {
  title: 'Notifications',
  bellWithUnread_one: 'Notifications, {{count}} unread',
  bellWithUnread_other: 'Notifications, {{count}} unread',
  unread: 'Unread',
  messageWithoutPreview: 'Sent you a message.',
  emptyTitle: 'You’re all caught up',
  emptyAccent: 'caught up',
  emptyMessage:
    'Friend requests, proposals and review results will appear here.',
  permissionTitle: 'Don’t miss a reply',
  permissionMessage:
    'Notifications show no message text unless you turn previews on.',
  allow: 'Turn on notifications',
  deniedTitle: 'Notifications are off',
  deniedMessage:
    'You’ll still see badges in the app. To get alerts too, allow them in your phone’s settings.',
  errors: {},
};
