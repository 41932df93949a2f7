export default {
  title: 'Settings',
  privacy: 'Privacy',
  notifications: 'Notifications',
  safety: 'Safety',
  about: 'Help and legal',
  account: 'Your account',
  endedConnectionsHint: 'Report or block someone who has left',
  credentials: {
    title: 'Sign-in',
    add: 'Add',
    description: 'We’ll send a code to confirm it. Other members never see it.',
    replaces: '{{identifier}} will no longer sign you in.',
    phone: {
      add: 'Add a mobile number',
      change: 'Change your mobile number',
      accent: 'mobile number',
      saved: 'Your mobile number is saved',
    },
    email: {
      add: 'Add an e-mail address',
      change: 'Change your e-mail address',
      accent: 'e-mail address',
      saved: 'Your e-mail address is saved',
    },
  },
  display: {
    title: 'Display',
    language: 'Language',
    theme: 'Theme',
    themes: { system: 'Match my phone', light: 'Light', dark: 'Dark' },
  },
  switches: {
    is_paused: {
      label: 'Pause my profile',
      description:
        'Hide from search and stop new requests. Your chats carry on.',
    },
    accepts_verified_requests_only: {
      label: 'Verified members only',
      description: 'Only members with a verified age can send you a request.',
    },
    sends_read_marks: {
      label: 'Read marks',
      description: 'Friends see when you’ve read their messages.',
    },
    sends_typing_indicator: {
      label: 'Typing indicator',
      description: 'Friends see when you’re typing.',
    },
    notifies_messages: {
      label: 'Messages',
      description: 'When a friend writes to you.',
    },
    shows_message_previews: {
      label: 'Message previews',
      description: 'Show the text in notifications.',
    },
    notifies_relationships: {
      label: 'Requests and stages',
      description: 'New requests, approvals and proposals.',
    },
    notifies_community: {
      label: 'Community',
      description: 'Replies to your posts.',
    },
    notifies_reviews: {
      label: 'Review results',
      description: 'Your ID, photos and profile text.',
    },
  },
  devices: {
    title: 'Signed-in devices',
    unknown: 'Unknown device',
    current: 'This device',
    signedIn: 'Signed in {{date}}',
    lastUsed: 'Last used {{date}}',
    hint: 'If you don’t recognize a device, sign it out.',
    noOthers: 'You aren’t signed in anywhere else.',
    signOutDevice: 'Sign out {{name}}',
    signOutOthers: 'Sign out all other devices',
    confirmOne: 'Sign out {{name}}?',
    confirmOthers: 'Sign out all other devices?',
    confirmMessage: 'Signing in there again will need a new code.',
  },
  export: {
    label: 'Export my data',
    description: 'Save your profile, photos, chats and history as files.',
  },
  signOut: {
    title: 'Sign out of Yuito?',
    message:
      'Drafts and unsent messages on this phone will be erased. Everything else will be here when you return.',
  },
  deletion: {
    title: 'Delete account',
    paidPointsTitle: 'Unused paid points: {{points}}',
    paidPointsMessage:
      'They aren’t refunded. You can spend them in the shop before you go.',
    consequencesTitle: 'What happens',
    consequences: {
      profile: {
        title: 'Your profile is erased at once',
        text: 'So are your avatar, photos, posts and replies.',
      },
      chats: {
        title: 'Your friendships end',
        text: 'Chats disappear for both of you, and are erased within 30 days.',
      },
      points: {
        title: 'Points and items are lost',
        text: 'Unused paid points aren’t refunded.',
      },
      records: {
        title: 'We keep a few records',
        text: 'Reports, staff decisions and purchases, for safety and as the law requires.',
      },
    },
    returning: {
      title: 'Coming back',
      active:
        'You can’t register with the same number or address for at least 30 days.',
      suspended:
        'You can’t register again for at least 30 days, or before your suspension ends. Any appeal is withdrawn.',
      removed: 'You won’t be able to register again or to appeal.',
    },
    alternatives: 'Before you go',
    acknowledgment: 'I understand that this can’t be undone',
    submit: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmMessage:
      'Your profile, friends, items and points will be gone for good.',
    done: 'Your account has been deleted. Thank you for using Yuito.',
  },
  support: {
    title: 'Contact support',
    formTab: 'New message',
    historyTab: 'Your messages',
    topic: 'Topic',
    topicPlaceholder: 'Choose a topic',
    topics: {
      account: 'My account',
      verification: 'Age verification',
      purchase: 'Points and purchases',
      safety: 'A safety concern',
      bug: 'A problem with the app',
      appeal: 'Appeal a decision',
      other: 'Something else',
    },
    body: 'Message',
    bodyPlaceholder: 'What happened, and when?',
    appealPlaceholder: 'Why do you think the decision is wrong?',
    hint: 'Our answer will appear under “Your messages”. Never include your sign-in code or card number.',
    send: 'Send',
    sent: 'Sent. We’ll answer here.',
    waiting: 'Waiting',
    answered: 'Answered',
    emptyTitle: 'No messages yet',
    emptyAccent: 'yet',
    emptyMessage: 'What you send us, and our answers, will appear here.',
    write: 'Write to us',
    discardTitle: 'Discard your message?',
    discardMessage: 'It hasn’t been sent.',
  },
  help: {
    title: 'Help and safety',
    questionsTab: 'Questions',
    safetyTab: 'Safety tips',
    disclaimer:
      'Yuito is a place where members find each other. We don’t introduce partners, and we can’t guarantee that you’ll find one.',
    groups: {
      meeting: 'Meeting people',
      reviews: 'Checks and reviews',
      points: 'Points',
      account: 'Your account',
    },
    questions: {
      stages: {
        question: 'How do the three stages work?',
        answer:
          'An approved request makes you friends, and you can chat. Either of you can then propose becoming special friends, and later a couple. Each step needs you both, and either of you can step back at any time.',
      },
      face: {
        question: 'Who can see my face?',
        answer:
          'Only your special friends and your partner see your face photos and detailed profile. They lose access as soon as either of you steps back to friends, unfriends or blocks.',
      },
      score: {
        question: 'What is the match score?',
        answer:
          'It shows how much you have in common, starting with the tags you share. Open someone’s profile to see what makes up their score.',
      },
      unavailable: {
        question: 'Why did a chat disappear?',
        answer:
          'The connection has ended, or the member is no longer available. We never show why. For 30 days you can still report or block them, from Ended connections in Settings.',
      },
      verification: {
        question: 'Why do I have to verify my age?',
        answer:
          'Japanese law requires us to confirm that members are 18 or over before they exchange messages. Until then you can search, send requests, dress up and read the boards.',
      },
      idImage: {
        question: 'What happens to my ID image?',
        answer:
          'It’s encrypted, and only our staff see it. We delete it as soon as it has been checked, or after 72 hours. You can cover your name and the document number before you send it.',
      },
      pending: {
        question: 'Why can’t others see my photo or intro?',
        answer:
          'Our staff review photos and profile text first. We’ll notify you of the result, and give the reason if something isn’t approved.',
      },
      cost: {
        question: 'Does Yuito cost anything?',
        answer:
          'Searching, requests and messages are free. Points are only for avatar items, and they never expire. You can set a monthly spending limit in the shop.',
      },
      missingPoints: {
        question: 'I paid, but my points haven’t arrived',
        answer:
          'Open the shop while you’re online and we’ll finish the purchase. You won’t be charged twice. If the points still don’t appear, contact support with the date and amount.',
      },
      newPhone: {
        question: 'I’m changing phones or numbers',
        answer:
          'On a new phone, sign in with the same number or address. If your number is changing, first change it or add an e-mail address in Settings.',
      },
      pause: {
        question: 'Can I take a break?',
        answer:
          'Yes. Turn on “Pause my profile” in Settings. You’re hidden from search and get no new requests, and you keep your friends, chats and items.',
      },
    },
    tips: {
      money: {
        title: 'Never send money',
        text: 'Talk of investments, crypto, side jobs or a sudden emergency is how scams start, however close you feel.',
      },
      details: {
        title: 'Keep your details private',
        text: 'Hold back your full name, address and workplace. Be wary of anyone who hurries you to another app.',
      },
      pace: {
        title: 'Go at your own pace',
        text: 'You never owe anyone a photo or the next stage. Anything you show could be copied.',
      },
      meeting: {
        title: 'Meet in public',
        text: 'Choose a busy place in the daytime, get there and back by yourself, and tell someone where you’ll be.',
      },
      code: {
        title: 'Never share your code',
        text: 'Whoever has your sign-in code has your account. Our staff never ask for it.',
      },
      report: {
        title: 'Report and block',
        text: 'Use the menu on a profile, chat or post. They aren’t notified, and never learn who reported them.',
      },
    },
    hotlinesTitle: 'Help lines in Japan',
    hotlines: {
      emergency: 'Police, in an emergency',
      consumer: 'Scams and contracts',
      police: 'Police advice',
      violence: 'Sexual violence support',
    },
  },
  errors: {
    identifier_unchanged: 'You already sign in with this.',
    identifier_in_use:
      'Another Yuito account already uses this number or address.',
    identifier_reserved:
      'This number or address belonged to an earlier account and can’t be used right now. After a deletion or a change, the wait is at least 30 days.',
    topic_required: 'Choose a topic.',
    support_body_required: 'Tell us how we can help.',
    support_body_too_long: 'Please keep it to 2,000 characters.',
    support_limit_reached:
      'You have 5 messages waiting. Please wait for our answer before sending another.',
    dialing_unavailable: 'This device can’t make calls.',
  },
};
