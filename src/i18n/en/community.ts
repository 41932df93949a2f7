export default {
  post: 'Post',
  writePost: 'Write a post',
  latestPosts: 'Latest posts',
  allBoards: 'All boards',
  detailTitle: 'Post',
  reply: 'Reply',
  replyTo: 'Reply to {{nickname}}',
  writeReply: 'Write a reply',
  sendReply: 'Send reply',
  noReplies: 'No replies yet',
  firstReply: 'No replies yet. A kind word is a good start.',
  replyOrders: { oldest_first: 'Oldest first', newest_first: 'Newest first' },
  reverseOrder: '{{order}}. Reverse the order',
  counts: {
    posts_one: '{{count}} post',
    posts_other: '{{count}} posts',
    replies_one: '{{count}} reply',
    replies_other: '{{count}} replies',
  },
  cappedCounts: { posts: '{{limit}}+ posts', replies: '{{limit}}+ replies' },
  boards: {
    introductions: {
      name: 'Say hello',
      description: 'New here? Tell us a little about yourself.',
    },
    cooking: {
      name: 'Cooking',
      description: 'Recipes, quick dinners and kitchen wins.',
    },
    outdoors: {
      name: 'Outdoors',
      description: 'Trails, campsites and weekend walks.',
    },
    cafes: {
      name: 'Cafés',
      description: 'Quiet corners, good coffee and cake.',
    },
    entertainment: {
      name: 'Film & music',
      description: 'What you’re watching, playing and reading.',
    },
    pets: {
      name: 'Pets',
      description: 'Stories about the ones who run the house.',
    },
    travel: {
      name: 'Travel',
      description: 'Day trips, hot springs and faraway plans.',
    },
    relationships: {
      name: 'Heart to heart',
      description: 'Advice on friendship, dating and marriage.',
    },
  },
  empty: {
    title: 'It’s quiet here. Start the conversation!',
    accent: 'Start the conversation!',
    action: 'Write the first post',
  },
  unavailable: {
    title: 'This post is no longer available',
    accent: 'no longer available',
    action: 'Go back',
  },
  entry: {
    openProfile: 'View {{nickname}}’s profile',
    reportOrBlock: 'Report or block {{nickname}}',
    post: {
      menuTitle: '{{nickname}}’s post',
      report: 'Report this post',
      delete: 'Delete your post',
      deleteTitle: 'Delete this post?',
      deleteMessage: 'Its replies are deleted too. You can’t undo this.',
      deleted: 'Post deleted',
    },
    reply: {
      menuTitle: '{{nickname}}’s reply',
      report: 'Report this reply',
      delete: 'Delete your reply',
      deleteTitle: 'Delete this reply?',
      deleteMessage: 'You can’t undo this.',
      deleted: 'Reply deleted',
    },
  },
  statuses: {
    pending: {
      title: 'Waiting for review',
      message:
        'It may contain a link or an account name. Only you can see it until our staff have checked it.',
    },
    rejected: { title: 'Not published', message: 'Only you can see it.' },
    hidden: {
      title: 'Hidden by our staff',
      message: 'It doesn’t follow our community rules. Only you can see it.',
    },
  },
  composer: {
    title: 'New post',
    board: 'Board',
    boardRequired: 'Choose a board for your post.',
    body: 'Your post',
    placeholder: 'Share something, or ask a question.',
    guidance:
      'Every member can read the boards. Leave out real names, phone numbers and e-mail addresses.',
    submit: 'Post',
    posted: 'Your post is up',
    held: 'Your post will appear after a quick review',
  },
  verification: {
    postTitle: 'Verify your age to post',
    accent: 'Verify your age',
    replyTitle: 'Verify your age to reply',
    required: {
      message:
        'It takes about a minute with an official ID. You can keep reading the boards in the meantime.',
      action: 'Verify my age',
    },
    pending: {
      message:
        'We’re checking your ID and will let you know. You can keep reading the boards in the meantime.',
      action: 'See the status',
    },
  },
  errors: {
    contact_details: 'Please remove the phone number or e-mail address.',
    too_long: 'This is too long. Please shorten it.',
    post_not_published: 'This post isn’t open for replies.',
    rate_limited: 'You’ve posted a lot this hour. Please try again later.',
  },
};
