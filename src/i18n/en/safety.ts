export default {
  reasons: {
    harassment: 'Harassment or threats',
    sexual_content: 'Sexual content',
    solicitation: 'Scam, selling or recruiting',
    impersonation: 'Pretending to be someone else',
    personal_information: 'Sharing personal information',
    suspected_minor: 'May be under 18 or in high school',
    other: 'Something else',
  },
  report: {
    titles: {
      profile: 'Report {{nickname}}',
      message: 'Report {{nickname}}’s message',
      post: 'Report {{nickname}}’s post',
      reply: 'Report {{nickname}}’s reply',
      photo: 'Report {{nickname}}’s photo',
    },
    reason: 'Reason',
    reasonHint: 'What’s wrong? They won’t know it was you.',
    note: 'Anything to add? (optional)',
    notePlaceholder: 'Details help our staff act sooner.',
    evidence:
      'Only our staff see your report, with a copy of what you’re reporting. If you’re in danger, call 110.',
    messageEvidence:
      'Only our staff see your report, with this message and up to 20 before it. If you’re in danger, call 110.',
    includeMessages: 'Include our last 50 messages',
    submit: 'Send report',
    discardTitle: 'Discard this report?',
    discardMessage: 'It hasn’t been sent, and your note will be lost.',
    unavailableTitle: 'This is no longer available',
    unavailableMessage:
      'We couldn’t send your report. You can still tell our staff what happened. We’ll keep what you wrote.',
    contactStaff: 'Contact us',
    sentTitle: 'Thank you for telling us',
    sentMessage:
      'Your report is with our staff. We’ll notify you once they’ve looked into it.',
    blockOffer: 'Block {{nickname}} as well?',
    skipBlock: 'Not now',
  },
  block: {
    title: 'Block {{nickname}}?',
    action: 'Block {{nickname}}',
    confirm: 'Block',
    done: '{{nickname}} is blocked',
    unavailable: '{{nickname}} is no longer available',
    unblockHint: 'You can unblock later in Me › Blocked members.',
    effects: {
      visibility: 'You won’t see each other in search or on the boards.',
      relationship: 'Any request, friendship and chat between you ends.',
      notice: 'We won’t tell them.',
    },
  },
  blocked: {
    title: 'Blocked members',
    description:
      'You and these members can’t see or contact each other. They aren’t told.',
    date: 'Blocked {{date}}',
    formerMember: 'Former member',
    unblock: 'Unblock',
    unblockMember: 'Unblock {{nickname}}',
    unblockTitle: 'Unblock {{nickname}}?',
    unblockMessage:
      'You’ll be able to find each other again. An earlier friendship or chat doesn’t come back.',
    emptyTitle: 'You haven’t blocked anyone',
    emptyAccent: 'anyone',
    emptyMessage:
      'If someone makes you uncomfortable, block them from their profile, your chat or their post.',
  },
  ended: {
    title: 'Ended connections',
    description:
      'For 30 days after a connection ends, you can still report or block that member. A report includes your last 50 messages.',
    date: 'Ended {{date}}',
    report: 'Report',
    blocked: 'Blocked',
    emptyTitle: 'No connections ended recently',
    emptyAccent: 'ended recently',
  },
  errors: {},
};
