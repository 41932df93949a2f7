import type { Language } from '../http/common.schemas.ts';
import type { LegalText } from '../legal/legal.schemas.ts';

export const CHILD_SAFETY_TEXTS: Record<Language, Omit<LegalText, 'title'>> = {
  en: {
    summary:
      'Yuito is for adults only. We prohibit child sexual abuse and exploitation in every form, and we remove anyone who takes part in it.',
    sections: [
      {
        heading: 'Adults only',
        paragraphs: [
          'Members must be 18 or over and must not be high-school students. Nobody can send or read messages, or post on the boards, until our staff have checked their birth date on an official document.',
          'We remove an account when we find that its holder is under 18.',
        ],
      },
      {
        heading: 'What is prohibited',
        paragraphs: [
          'Sexual images or text involving a minor, real or drawn. Seeking contact with a minor, or inviting anyone to do so. Grooming, sexual extortion and trafficking. Links to, or offers of, any of these.',
        ],
      },
      {
        heading: 'How to report',
        paragraphs: [
          'In the app, open the menu on a profile, message, photo, post or reply and choose Report. A report about a suspected minor goes to the front of our queue and alerts our staff. The reported member is not told who reported them.',
          'Without an account, write to the address at the end of this page, which is our contact for child safety. Do not attach or forward abusive images.',
          'If a child is in danger in Japan, call the police on 110. The child guidance hotline is 189.',
        ],
      },
      {
        heading: 'What we do',
        paragraphs: [
          'Our staff review every photo before other members can see it. When we learn of abuse or exploitation, we remove the content and the account, keep the evidence, and report it to the police or the relevant authority as the law requires.',
          'The phone number or e-mail address of a removed account cannot register again.',
        ],
      },
    ],
  },
  ja: {
    summary:
      'Yuitoは18歳以上の方のためのサービスです。児童への性的虐待と搾取は、いかなる形でも禁止し、関与した会員は強制退会とします。',
    sections: [
      {
        heading: '18歳以上限定',
        paragraphs: [
          '18歳未満の方と高校生は利用できません。運営スタッフが公的書類で生年月日を確認するまで、メッセージの送信・閲覧や掲示板への投稿はできません。',
          '18歳未満であることが判明したアカウントは、強制退会とします。',
        ],
      },
      {
        heading: '禁止事項',
        paragraphs: [
          '実在か創作かを問わず、児童を対象とする性的な画像や文章。児童との接触を求めること、またはそれを誘引すること。性的な目的での手なずけ、性的な脅迫、人身取引。これらへのリンクや提供の申し出。',
        ],
      },
      {
        heading: '通報の方法',
        paragraphs: [
          'アプリで、プロフィール、メッセージ、写真、投稿、返信のメニューから「通報」を選んでください。18歳未満の疑いに関する通報は最優先で扱われ、運営スタッフに通知されます。通報した方が相手に知らされることはありません。',
          'アカウントをお持ちでない方は、このページの末尾のメールアドレス（子どもの安全に関する窓口）までご連絡ください。虐待にあたる画像は、添付・転送しないでください。',
          '子どもに危険が迫っている場合は110番へ通報してください。児童相談所虐待対応ダイヤルは189です。',
        ],
      },
      {
        heading: '運営の対応',
        paragraphs: [
          '写真はすべて、ほかの会員に公開される前に運営スタッフが審査します。虐待や搾取を把握した場合は、該当する内容とアカウントを削除し、証拠を保全したうえで、法令に従い警察または関係機関に通報します。',
          '強制退会となったアカウントの電話番号やメールアドレスでは、再登録できません。',
        ],
      },
    ],
  },
};
