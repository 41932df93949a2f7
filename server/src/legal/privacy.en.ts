import type { LegalText } from './legal.schemas.ts';

export const PRIVACY_EN: LegalText = {
  title: 'Privacy Policy',
  summary:
    'We never ask for your real name or your exact location. Only your special friends see your face. We delete your ID image as soon as it has been checked. We do not sell your data or show ads.',
  sections: [
    {
      heading: 'What we collect',
      paragraphs: [
        'Your account: your phone number or e-mail address, nickname, birth date, gender, prefecture, purpose and tags, and when you accepted these documents.',
        'What you add: your avatar, profile, photos, requests, messages, posts, replies, favorites, blocks, reports and support requests.',
        'Age verification: the image of your document, with the parts that you covered painted out, and the result.',
        'Purchases: app store receipts and the history of your points, draws and items. We never receive your card details.',
        'Technical data: your sign-in sessions with their device names, language, notification token, and your IP address, which we use to limit abuse.',
      ],
    },
    {
      heading: 'Why we use it',
      paragraphs: [
        'We use this data to sign you in, show you to other members, calculate match scores, deliver messages and notifications, provide purchases and answer your questions.',
        'We also use it to confirm your age, review content, investigate reports, prevent fraud and meet our legal duties.',
        'Automatic checks look for signs of abuse, such as many requests in a short time, contact details in public text, or the same message sent to many members. They flag the account for our staff without showing them your messages.',
      ],
    },
    {
      heading: 'What other members see',
      paragraphs: [
        'All members can see your avatar, nickname, age, gender, prefecture, purpose, tags, approved intro and sub photos, posts and replies, and whether your age is verified.',
        'Only your special friends and your partner in a couple can see your approved face photos and detailed profile. They lose access as soon as either of you steps back to friends, unfriends or blocks.',
        'No member can see your phone number, e-mail address, birth date or ID image.',
      ],
    },
    {
      heading: 'What our staff see',
      paragraphs: [
        'Moderators see your account record and what they have to review: profile text, photos, ID images, posts and replies held for review, support requests and reported content. Every viewing of an ID image or a reported message is logged.',
        'Moderators cannot browse chats. They see messages only when a member of the chat attaches them to a report.',
      ],
    },
    {
      heading: 'How long we keep it',
      paragraphs: [
        'An ID image is deleted when it is approved or rejected, or after 72 hours without a decision. It is never included in backups.',
        'When a relationship ends, its chat disappears for both members. The last 50 messages are kept hidden for up to 30 days, so that either member can still report them.',
        'When you delete your account, your profile, photos, posts, replies and devices are erased at once. The last 50 messages of each chat, and your nickname in other members’ lists of ended connections and blocks, are erased within 30 days.',
        'After deletion we keep reports with their copies of the reported text, messages or photo, records of warnings and other staff decisions, the result of your age verification, your consents and settings, the dates of past relationships, points and purchase records, and a one-way fingerprint of your phone number or e-mail address. The fingerprint keeps blocks in force and stops removed members from returning.',
        'If you never finish registering, we erase your phone number or e-mail address within about 90 days of your last use.',
        'Erased data can remain in our backups for up to 30 more days.',
      ],
    },
    {
      heading: 'Who else receives it',
      paragraphs: [
        'We do not sell personal data, and the app contains no advertising or analytics trackers.',
        'Companies that host our servers or deliver our e-mail, text messages and notifications handle only what that work requires, under our supervision. Otherwise we disclose personal data only with your consent or where the law allows or requires it, such as to protect someone’s life.',
      ],
    },
    {
      heading: 'How we protect it',
      paragraphs: [
        'Connections are encrypted, and ID images are also encrypted in storage. We remove location and camera data from every photo. Photos have no public address: each request for one is checked.',
        'The app keeps recent chats and profiles on your phone so that you can read them offline. Signing out erases them.',
      ],
    },
    {
      heading: 'Your choices and rights',
      paragraphs: [
        'In the app you can edit or pause your profile, choose your notifications, export your data and delete your account. The export includes your photos.',
        'Under Japan’s Act on the Protection of Personal Information, you may ask us to disclose, correct, stop using or erase your data. Write to the address below, which also takes complaints. We will confirm that the request comes from you.',
      ],
    },
    {
      heading: 'Changes',
      paragraphs: [
        'We will announce a change to this policy before it applies, and ask for your consent where the law requires it.',
      ],
    },
  ],
};
