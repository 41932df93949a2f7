export default {
  welcome: {
    headline: 'Meet as avatars.',
    tagline: 'Grow close, knot by knot.',
    switchLanguage: 'Switch to {{language}}',
    ageBadge: '18+',
    ageRule: 'For adults aged 18 and over',
    studentRule: 'High-school students can’t join.',
    methods: { phone: 'Phone', email: 'E-mail' },
    labels: { phone: 'Mobile number', email: 'E-mail address' },
    placeholders: { phone: '90 1234 5678', email: 'you@example.com' },
    consent: {
      terms: 'I agree to the Terms of Use',
      privacy: 'I agree to the Privacy Policy',
    },
    read: 'Read',
    readDocument: 'Read the {{title}}',
    sendCode: 'Send my code',
    disclaimer: 'We don’t introduce partners or guarantee a match.',
    sessionExpired: 'You were signed out. Please sign in again.',
  },
  code: {
    title: 'Enter your 6-digit code',
    titleAccent: '6-digit code',
    label: '6-digit code',
    sentTo: 'Sent to',
    validity: 'It works for 10 minutes.',
    change: { phone: 'Change number', email: 'Change address' },
    resendCountdown: 'Resend code in {{seconds}} s',
    resend: 'Send a new code',
    resent: 'We sent a new code.',
  },
  registration: {
    progress: '{{step}} of {{total}}',
    progressLabel: 'Sign-up progress',
    leaveTitle: 'Leave sign-up?',
    leaveMessage:
      'You’ll be signed out, and your answers so far will be erased.',
    leave: 'Leave',
    stay: 'Stay',
    steps: {
      age: {
        title: 'When is your birthday?',
        accent: 'birthday?',
        description:
          'Others see only your age. Enter the date on your ID, because you can’t change it later.',
      },
      nickname: {
        title: 'What should we call you?',
        accent: 'call you?',
        description:
          'Pick a nickname, not your real name. Real names are never shown on Yuito.',
      },
      basics: {
        title: 'A little about you',
        accent: 'about you',
        description:
          'This helps the right people find you. You choose how your avatar looks later.',
      },
      tags: {
        title: 'What do you love doing?',
        accent: 'love doing?',
        description:
          'Pick at least 3 hobbies. Every tag you share with someone raises your match score.',
      },
      purpose: {
        title: 'What are you looking for?',
        accent: 'looking for?',
        description:
          'Choose what fits you today. You can change it from your profile at any time.',
      },
    },
    birthDate: 'Date of birth',
    birthDatePlaceholder: 'Choose a date',
    displayedAge: 'Others will see: age {{age}}',
    notStudent: 'I am not a high-school student',
    nickname: 'Nickname',
    nicknameHint: '2 to 12 characters',
    gender: 'Gender',
    prefecture: 'Where you live',
    prefecturePlaceholder: 'Choose a prefecture',
    continueWithTags_one: 'Continue with {{count}} tag',
    continueWithTags_other: 'Continue with {{count}} tags',
    stagesTitle: 'You set the pace',
    stagesMessage:
      'Face photos stay hidden until you both agree to become special friends.',
    submit: 'Create my avatar',
  },
  status: {
    suspended: {
      title: 'Your account is suspended',
      accent: 'suspended',
      message:
        'Other members can’t see you or message you for now. Your friends, chats and items are kept.',
    },
    removed: {
      title: 'Your account has been removed',
      accent: 'removed',
      message:
        'Our staff found that it broke the Terms of Use, so it can no longer be used.',
    },
    reason: 'Reason',
    endsAt: 'Ends',
    noEndDate: 'When our staff finish their review',
    appealHint: 'Think this is a mistake? Our staff will look again.',
    appeal: 'Appeal this decision',
    checkAgain: 'Check my status again',
    unchanged: 'Your status hasn’t changed.',
    deleteAccount: 'Delete my account',
  },
  errors: {
    invalid_phone: 'Enter a Japanese mobile number, like 090 1234 5678.',
    invalid_email: 'Enter an e-mail address, like you@example.com.',
    invalid_identifier: 'Enter a Japanese mobile number or an e-mail address.',
    consent_required: 'Please agree to both documents to continue.',
    phone_sign_in_unavailable:
      'We can’t send text messages right now. Please use e-mail.',
    code_delivery_failed: 'We couldn’t send your code. Please try again.',
    resend_too_soon: 'We just sent a code. Please wait 30 seconds for another.',
    code_invalid: 'That code isn’t right. Check it and try again.',
    code_expired: 'That code has expired. Send a new one.',
    code_attempts_exceeded: 'Too many wrong tries. Send a new code.',
    birth_date_required: 'Choose your date of birth.',
    underage: 'Sorry, you must be 18 or over to join Yuito.',
    student_confirmation_required:
      'High-school students can’t join, even at 18. Please confirm that you aren’t one.',
    nickname_length: 'Use 2 to 12 characters.',
    gender_required: 'Choose your gender.',
    prefecture_required: 'Choose your prefecture.',
    purpose_required: 'Choose what you’re looking for.',
    too_few_hobbies: 'Pick at least 3 hobbies.',
  },
};
