export default {
  requests: {
    title: 'Requests',
    incoming: 'Incoming',
    outgoing: 'Outgoing',
    hints: {
      incoming: 'Approve to become friends and start chatting.',
      outgoing: 'Your chat opens as soon as they approve.',
    },
    approve: 'Approve',
    approveLabel: 'Approve {{nickname}}’s request',
    decline: 'Decline',
    declineLabel: 'Decline {{nickname}}’s request',
    cancel: 'Cancel request',
    cancelLabel: 'Cancel your request to {{nickname}}',
    empty: {
      incoming: {
        title: 'No requests right now',
        accent: 'right now',
        message: 'When someone wants to be your friend, you’ll see them here.',
      },
      outgoing: {
        title: 'Make the first move',
        accent: 'first move',
        message: 'Requests that you send wait here until they’re answered.',
      },
    },
    findPeople: 'Find people',
  },
  profile: {
    send: 'Send friend request',
    outgoing: 'Request sent. Waiting for {{nickname}}.',
    incoming: '{{nickname}} wants to be your friend.',
    nextRequest: 'You can send {{nickname}} a request again from {{date}}.',
    message: 'Message {{nickname}}',
    privateOffline:
      'Face photos and details aren’t saved on this phone. Go online to see them.',
    unavailableTitle: 'This profile is no longer available',
    unavailableAccent: 'no longer available',
    goBack: 'Go back',
  },
  menu: {
    propose: {
      special: 'Propose special friends',
      couple: 'Propose becoming a couple',
    },
    nextProposal: 'You can propose again from {{date}}',
    verifyFirst: 'Verify your age first',
    withdraw: 'Withdraw proposal',
    stepBack: {
      special: 'Step back to friends',
      couple: 'Step back to special friends',
    },
    unfriend: 'Unfriend',
    report: 'Report',
    block: 'Block',
  },
  confirmations: {
    goBack: 'Not now',
    decline: {
      title: 'Decline {{nickname}}’s request?',
      message: 'They get no notification, and can’t ask again for 30 days.',
      confirm: 'Decline',
    },
    cancel: {
      title: 'Cancel your request to {{nickname}}?',
      message: 'You’ll be able to ask again after 24 hours.',
      confirm: 'Cancel request',
    },
    proposeSpecial: {
      title: 'Ask {{nickname}} to be special friends?',
      message:
        'If they accept, you’ll both see each other’s face photos and detailed profile. You can step back at any time.',
      confirm: 'Send proposal',
    },
    proposeCouple: {
      title: 'Ask {{nickname}} to be a couple?',
      message:
        'You can be a couple with only one person. Either of you can step back at any time.',
      confirm: 'Send proposal',
    },
    withdraw: {
      title: 'Withdraw your proposal?',
      message: 'You’ll be able to propose again after 24 hours.',
      confirm: 'Withdraw',
    },
    leaveSpecial: {
      title: 'Step back to friends with {{nickname}}?',
      message:
        'Face photos and detailed profiles are hidden again at once, for both of you. Your chat stays.',
      confirm: 'Step back',
    },
    leaveCouple: {
      title: 'Step back to special friends with {{nickname}}?',
      message:
        'You keep your chat, and still see each other’s face photos and detailed profile.',
      confirm: 'Step back',
    },
    unfriend: {
      title: 'Unfriend {{nickname}}?',
      message:
        'Your chat disappears for both of you and can’t be restored. They can’t send you a request for 30 days.',
      confirm: 'Unfriend',
    },
  },
  proposal: {
    special: {
      incoming: '{{nickname}} wants to be special friends',
      outgoing: 'You asked to be special friends',
      accent: 'special friends',
      message:
        'You’d both see face photos and detailed profiles.\nIf you decline, you simply stay friends.',
    },
    couple: {
      incoming: '{{nickname}} wants to be a couple',
      outgoing: 'You asked to be a couple',
      accent: 'a couple',
      message:
        'You can be a couple with only one person.\nIf you decline, you stay special friends.',
    },
    waiting: 'Waiting for {{nickname}}’s answer.',
    photoCounts:
      'Face photos: {{nickname}} has {{partnerCount}}, you have {{ownCount}}',
    accept: 'Accept',
    verifyToAccept: 'Verify age to accept',
    decline: 'Decline',
    withdraw: 'Withdraw',
  },
  celebration: {
    overline: {
      friend: 'First knot tied',
      special: 'Second knot tied',
      couple: 'Third knot tied',
    },
    title: 'You and {{nickname}} are now',
    headline: {
      friend: 'friends',
      special: 'special friends',
      couple: 'a couple',
    },
    shared: 'Now shared between you',
    benefits: {
      chat: {
        title: 'Your own chat',
        message: 'Free and unlimited once your age is verified',
      },
      motions: {
        title: 'Avatar motions',
        message: 'Show how you feel. Faces stay private',
      },
      photos: {
        title: 'Face photos',
        message: 'Up to 3 each, reviewed by our staff',
      },
      details: {
        title: 'Detailed profile',
        message: 'Height, job, education, drinking, smoking',
      },
      exclusive: {
        title: 'Just the two of you',
        message: 'Neither of you can be in another couple',
      },
      heart: {
        title: 'The heart knot',
        message: 'It ties your avatars together in your chat',
      },
    },
    sayHello: 'Say hello',
    seeProfile: 'See {{nickname}}’s profile',
    backToChat: 'Back to chat',
    later: 'Later',
  },
  errors: {
    request_cooldown: 'You can’t send this member another request yet.',
    proposal_cooldown: 'Please wait 24 hours before proposing again.',
    request_limit_reached:
      'You can send 30 requests a day. Please try again tomorrow.',
    member_not_accepting_requests:
      'This member isn’t taking requests right now.',
    verified_requests_only:
      'This member takes requests only from people who have verified their age.',
    request_not_pending: 'This request is no longer open.',
    proposal_not_pending: 'This proposal is no longer open.',
    proposal_already_pending:
      'They’ve just proposed the same thing. Answer their proposal instead.',
    stage_changed:
      'Your relationship has just changed. Please take another look.',
    already_in_couple: 'You’re already in a couple. Step back from it first.',
    couple_unavailable: 'This proposal can’t be accepted right now.',
  },
};
