import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { checkContactDetails } from './contact-details.ts';

describe('checkContactDetails', () => {
  it.each([
    '連絡は090-0123-4567まで',
    '０９０－０１２３－４５６７',
    '090 0123 4567',
    '090ー0123ー4567にかけてね',
    '090‐0123―4567',
    '090.0123.4567',
    '090の0123の4567です',
    '＋８１９００１２３４５６７',
    '自宅は03(1234)5678',
    '0 7 0 0 1 2 3 4 5 6 7',
    '⓪⑨⓪⓪①②③④⑤⑥⑦',
    '090\n0123\n4567',
    'ｈａｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ',
    'hana @ example.net',
    'hanaアットマークexampleドットcom',
    '09001234567',
    '090と0123と4567',
    '0570-000-123',
    'h a n a @ e x a m p l e . c o m',
    '090/0123/4567',
    '090😀0123😀4567',
    '0\u200b90-0123-45\u200b67',
    '0️⃣9️⃣0️⃣0️⃣1️⃣2️⃣3️⃣4️⃣5️⃣6️⃣7️⃣',
    '〇九〇〇一二三四五六七',
    'ゼロキューゼロ 0123 4567',
    'O9O-O123-4567',
    '090一0123一4567',
    '090ハイフン0123ハイフン4567',
    '90-0123-4567',
    '+81 (0)90 0123 4567',
    '+1 202 555 0123',
    '0120-000-123',
    '0467-12-3456',
    '25歳 090-0123-4567 22時まで',
    'zero nine zero 0123 4567',
    'hana.sato+app@example.co.jp',
    'hana(at)example(dot)com',
    'hana at example dot com',
    'hana☆example.com',
    'hana@gmail',
    'hanaあっとジーメールどっとこむ',
    'hana＠example。com',
    'hana @ example . co . jp',
  ])('rejects %j', text => {
    expect(checkContactDetails(text)).toBe('reject');
  });

  it.each([
    'LINE ID: example_hana01',
    'ラインはexample_taro02で検索して',
    'ﾗｲﾝ example_hana04',
    'L.I.N.E：example_hana06',
    'ラ〇ンのIDはexample_hana08',
    '緑のアプリで話そう example_hana10',
    '公式アカウント @example_shop12 を追加してね',
    'カカオ example_hana13',
    'インスタ @example_hana15',
    'Xは＠example_hana17です',
    'Discord example_hana19#0000',
    'WeChat example_hana21',
    'https://example.com/profile/hana',
    'ttps://example.net/hana 頭にhを足してね',
    'example[.]com/hana',
    'LINE: hanako',
    'WeChat hanako',
    'らいん交換しよう',
    'LINEID:hanako',
    'example_hana22 ←インスタ',
    'Add me on Telegram',
    'IDはhanako',
    'www.example.jp',
    'exampleドットコム',
    'look at example.com',
    'hxxps://example.test',
    'lin.ee/abc123',
  ])('flags %j', text => {
    expect(checkContactDetails(text)).toBe('flag');
  });

  it.each([
    '1995年4月12日生まれです',
    '２０２６／０９／０１に引っ越しました',
    '2026-03-05 10:30に初フルマラソン',
    '2015-2019は大阪、2020-2026は福岡',
    '１６５ｃｍです',
    'ランチは1,000〜1,500円くらい',
    '宝くじで1000000000円当てたい',
    'TOEIC 850点、英検2級',
    'テニスで6-4 3-6 7-5の接戦',
    'フルマラソン3:45:12',
    'シフトは0900-1800',
    '円周率は3.1415926535まで言えます',
    '映画の007とN700系が好き',
    'カフェ巡り@東京',
    'オンラインゲームとアイラインの研究が趣味',
    '',
    '2026-03-05 10:30:15',
    '営業は09:00-18:00、100席',
    '〒060-0001に住んでいます',
    '1,080,000,000円',
    '一期一会、七転八起が座右の銘',
    'I work at SoftBank',
    'Coffee @ home. Me time matters.',
    'Line cook',
    'Line dancing',
    'I love my dog. Net income is secondary.',
    'I live on the Chuo line',
    'カカオ72%のチョコとインスタント麺',
    'インスタ映えするカフェが好き',
    'ラインナップはPS5とSwitch2',
    'アットホームな職場でドット絵を描いています',
    'ASP.NET and Node.js developer',
    'よろしくお願いします(^_^) www',
    'hana_01',
    'AKB48とX JAPANが好き',
    'No.1のラーメン',
  ])('accepts %j', text => {
    expect(checkContactDetails(text)).toBe('accept');
  });

  it('rejects a mobile number with any separators between its digits', () => {
    const separator = fc.constantFrom(
      '',
      ' ',
      '-',
      'ー',
      '・',
      'の',
      '\n',
      ' - ',
      '★',
    );
    fc.assert(
      fc.property(
        fc.stringMatching(/^0[789]0[0-9]{8}$/),
        fc.array(separator, { minLength: 11, maxLength: 11 }),
        (digits, separators) => {
          const text = [...digits]
            .map((digit, index) => digit + separators[index])
            .join('');
          expect(checkContactDetails('連絡は' + text + 'まで')).toBe('reject');
        },
      ),
      { seed: 1 },
    );
  });

  it('accepts any date followed by a time', () => {
    fc.assert(
      fc.property(
        fc.date({
          min: new Date('1930-01-01'),
          max: new Date('2099-01-01'),
          noInvalidDate: true,
        }),
        date => {
          const text = date.toISOString().slice(0, 19).replace('T', ' ');
          expect(checkContactDetails(text)).toBe('accept');
        },
      ),
      { seed: 1 },
    );
  });
});
