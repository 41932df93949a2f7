import type { LegalText } from './legal.schemas.ts';

export const TERMS_EN: LegalText = {
  title: 'Terms of Use',
  summary:
    'Yuito is for adults. Be honest, be kind, and share only what you want to share. Searching and messaging are free. We do not introduce partners or guarantee that you will find one.',
  sections: [
    {
      heading: 'About these terms',
      paragraphs: [
        'These terms are an agreement between you and the operator of Yuito named at the end of this document (“we”). You accept them, and the Privacy Policy, when you register.',
        'Yuito lets members find each other and talk. We do not introduce partners, and we do not guarantee that anyone finds a friend, a partner or a spouse, or that what a member says is true.',
      ],
    },
    {
      heading: 'Who can join',
      paragraphs: [
        'You must be 18 or over and must not be a high-school student. You may hold one account, for yourself only. You may not join if we have removed you before, or if you belong to or work with an organized crime group.',
        'If you choose dating or marriage as your purpose, you must be single.',
        'Anyone who receives your sign-in code can use your account. Never share it. Our staff will never ask for it.',
      ],
    },
    {
      heading: 'Age verification',
      paragraphs: [
        'Before you can read or send messages, post, reply or move a relationship to another stage, our staff must confirm your age from an official document. You may cover everything except the document type, birth date, issuer, and issue or expiry date.',
        'If the document shows that you are under 18, we remove the account.',
      ],
    },
    {
      heading: 'Friends, special friends and couples',
      paragraphs: [
        'A chat opens when a friend request is approved. Becoming special friends or a couple takes the consent of both members. From the special friend stage, you see each other’s approved face photos and detailed profiles.',
        'Either member may step back or end a relationship at any time, without giving a reason. What another member shows you is for you alone: do not copy, capture or pass it on.',
      ],
    },
    {
      heading: 'What you must not do',
      paragraphs: [
        'Do not harass, threaten, stalk or discriminate against anyone, or contact a member who has blocked you.',
        'Do not post sexual or violent content, offer or ask for paid dates or sexual services, or approach anyone under 18.',
        'Do not ask for money, advertise, or recruit for investments, multi-level marketing, religious or political groups, or other services.',
        'Do not pretend to be someone else, give a false age, or use another person’s photos or documents.',
        'Do not put real names or contact details in a profile, post or reply, or reveal another person’s private information anywhere.',
        'Do not collect data by automated means, interfere with the service, trade accounts or items, or break the law.',
      ],
    },
    {
      heading: 'Your content',
      paragraphs: [
        'You keep the rights to what you write and upload. You allow us to store, resize, review and show it as far as running Yuito requires. We do not use it in advertising without asking you.',
        'Our staff review profile text and photos before others see them, except nicknames, which may be reviewed after they appear. We may reject or hide content that breaks these terms. The avatar art and the app belong to us.',
      ],
    },
    {
      heading: 'Reports, suspension and removal',
      paragraphs: [
        'You can report or block any member. We do not tell them who reported or blocked them.',
        'If you break these terms, or we have reasonable grounds to believe so, we may warn you, suspend your account or remove it. You can appeal from the screen that shows the decision.',
      ],
    },
    {
      heading: 'Points, draws and items',
      paragraphs: [
        'Points are bought through your app store, at the price shown there, or given for free. Free points are spent first. Points do not expire.',
        'A draw gives random items. The odds are shown before you draw, and you can receive an item that you already own. Recycling an item gives tokens, which can be exchanged only for items.',
        'Points, tokens and items have no cash value and cannot be transferred. They are not refunded, except where the law or your app store requires it, and they end when your account is deleted or removed.',
      ],
    },
    {
      heading: 'Leaving Yuito',
      paragraphs: [
        'You can delete your account in Settings at any time. This ends all your relationships and cannot be undone. The same phone number or e-mail address cannot register again for 30 days, or while a suspension or a report about you is open.',
      ],
    },
    {
      heading: 'Our responsibility',
      paragraphs: [
        'Whether to meet another member is your decision. Meet in a public place, tell someone where you are going, and never send money.',
        'We may pause the service for maintenance or an emergency. If we end it, we will tell you in advance and refund unused paid points as the law requires.',
        'If our ordinary negligence causes you a loss, we compensate the direct and ordinary loss, up to the greater of ¥10,000 and what you paid us in the previous 12 months. This limit does not apply to intent or gross negligence, or to harm to life or health.',
      ],
    },
    {
      heading: 'Changes and governing law',
      paragraphs: [
        'We will announce a change to these terms, and the date on which it applies, before that date.',
        'Japanese law governs these terms. The district court for the operator’s address has jurisdiction in the first instance. If the Japanese and English texts differ, the Japanese text applies.',
      ],
    },
  ],
};
