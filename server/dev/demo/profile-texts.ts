import type { Language } from '../../src/http/common.schemas.ts';

export const INTRO_BY_NAME: Record<string, string> = {
  hana: 'I plan my weekends around one café and one film. I cook to unwind, read on the train, and would like to get to know someone slowly.',
  ren: 'Most weekends I’m on a trail or fussing over a pot of curry while my cat supervises. Happy to start with good conversation.',
  yuki: 'A bath, a paperback and something simmering on the stove is my ideal evening. Always collecting hot spring recommendations.',
};

/** `{hobby}` is replaced with one of the member's tags. */
export const INTRO_TEMPLATES: Record<Language, string[]> = {
  en: [
    'Ask me about {hobby} and I’ll talk for an hour. I’m quieter about everything else, at least at first.',
    'New to this city and slowly finding my favorite corners. Lately my free time goes to {hobby}.',
    'Busy weekdays, slow Sundays. I’d love company for {hobby}, or just someone to swap stories with.',
    'Friends say I’m the one who remembers birthdays. Big on {hobby}, long walks and trying whatever is new on the menu.',
    'I’d rather know how you think than what you look like, which is why I’m here. Current obsession: {hobby}.',
  ],
  ja: [
    'はじめまして。最近は{hobby}にはまっています。まずは気軽にお話しできたらうれしいです。',
    'プロフィールを見てくださってありがとうございます。休日は{hobby}でリフレッシュしています。少し人見知りですが、慣れるとよくしゃべります。',
    '職場と家の往復ばかりなので登録してみました。{hobby}の話で一緒に盛り上がれる方と出会えたらいいなと思っています。',
    '友達からは「聞き上手だね」とよく言われます。好きなことは{hobby}。ゆっくり仲良くなれたらうれしいです。',
    '引っ越してきたばかりで、近くのお店を開拓中です。{hobby}が好きな方、おすすめを教えてください！',
  ],
};

export const JOBS: Record<Language, string[]> = {
  en: [
    'Book editor',
    'Landscape architect',
    'Nurse',
    'Software engineer',
    'Teacher',
    'Pastry chef',
    'Pharmacist',
  ],
  ja: [
    '編集者',
    '建築士',
    '看護師',
    'エンジニア',
    '教員',
    'パティシエ',
    '薬剤師',
  ],
};

export const EDUCATIONS: Record<Language, string[]> = {
  en: ['University', 'Graduate school', 'Vocational school'],
  ja: ['大学卒', '大学院卒', '専門学校卒'],
};

/** Edits that wait in the moderators' queue. */
export const PENDING_INTRO_BY_NAME: Record<string, string> = {
  kai: 'Up at dawn for the waves, out at dusk with a camera. Looking for friends who don’t mind sand in the car.',
  leo: 'I hardly open this app, so find me on LINE: example_leo01',
  sayo: 'はじめまして、山田さよです。京都でヨガを教えています。よろしくお願いします。',
};
