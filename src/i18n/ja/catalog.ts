import type en from '../en/catalog';

export default {
  searchTags: 'タグを検索',
  noTagFound: '「{{query}}」に合うタグはありません。別の言葉でお試しください。',
  kinds: { hobby: '趣味', value: '価値観' },
  showAll: {
    hobby: 'すべての趣味（{{total}}）',
    value: 'すべての価値観（{{total}}）',
  },
  pickedCount: '{{picked}}個選択中',
  pickedOfMinimum: '{{picked}}/{{minimum}}個選択中',
  tagLimit:
    'タグは{{limit}}個まで選べます。追加するには、どれかを外してください。',
  categories: {
    food: 'グルメ・お酒',
    travel: '旅行・おでかけ',
    entertainment: 'エンタメ',
    outdoors: 'アウトドア',
    music: '音楽',
    animals: '動物',
    culture: '文化・学び',
    sports: 'スポーツ',
    creative: 'ものづくり',
    lifestyle: 'ライフスタイル',
    relationships: '人との関わり方',
    daily_life: '暮らし方',
    personality: '性格',
  },
  regions: {
    hokkaido_tohoku: '北海道・東北',
    kanto: '関東',
    chubu: '中部',
    kansai: '関西',
    chugoku: '中国',
    shikoku: '四国',
    kyushu_okinawa: '九州・沖縄',
  },
  errors: {},
} satisfies typeof en;
