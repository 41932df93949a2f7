import type en from '../en/verification';

export default {
  title: '年齢確認',
  guide: {
    title: '写真1枚でトーク開始',
    accent: 'トーク開始',
    message:
      '法律に基づき、18歳以上かを確認します。\n証明書はほかの会員には公開されません。',
    sampleLabel:
      '証明書の見本。証明書の名称、生年月日、発行元、有効期限が見えていて、顔写真と住所は隠されています',
    documentsTitle: '使える証明書',
    documents:
      '運転免許証、パスポート、在留カード、健康保険の資格確認書、マイナンバーカード',
    maskingTitle: 'ほかの部分は隠せます',
    masking: '顔写真、氏名、住所、証明書の番号は、次のステップで隠せます。',
    privacyTitle: '確認後に削除します',
    privacy: '画像は暗号化して保管し、審査の完了時か72時間後に削除します。',
  },
  sample: {
    documentType: '見本証明書（無効）',
    address: '住所',
    birthDate: '1999/4/1',
    issuer: '〇〇市',
    expiryLabel: '有効期限',
    expiryDate: '2099年12月31日',
    stamp: '見　本',
  },
  requiredTitle: 'この4項目は隠さないでください',
  frontOnly: 'マイナンバーカードは表面のみ送ってください。',
  requiredFields: {
    documentType: '証明書の名称',
    birthDate: '生年月日',
    issuer: '発行元',
    validity: '発行日か有効期限',
  },
  masking: {
    title: '不要な情報を隠しましょう',
    accent: '隠しましょう',
    message: '黒い枠を動かして、顔写真や住所を隠せます。',
    image: '証明書の写真',
    add: '枠を追加',
    undo: '元に戻す',
    delete: '選択中の枠を削除',
    replace: '別の写真を使う',
    box: '枠{{number}}',
    boxValue: '左から{{x}}%、上から{{y}}%、幅{{width}}%、高さ{{height}}%',
    adjust: 'ボタンで調整',
    actions: {
      left: '左へ動かす',
      right: '右へ動かす',
      up: '上へ動かす',
      down: '下へ動かす',
      wider: '幅を広げる',
      narrower: '幅を狭める',
      taller: '高さを増やす',
      shorter: '高さを減らす',
    },
    note: '黒塗りは送信前に端末内で行われます。画像を見るのは審査スタッフだけです。',
    discardTitle: '提出せずに戻りますか？',
    discardMessage: '写真と枠は保存されません。',
  },
  confirmation: {
    title: 'この画像で提出しますか？',
    accent: '提出',
    message: 'スタッフには、このとおりの画像が届きます。',
    image: '黒塗りした証明書の写真',
    submit: '審査に提出する',
    edit: '枠を編集',
    uploading: '証明書をアップロード中',
  },
  pending: {
    title: '証明書を確認しています',
    accent: '確認しています',
    message:
      '完了しだいお知らせします。その間も検索やリクエスト、着せ替えができます。',
    submittedAt: '{{time}}に提出',
    replace: '別の写真を送り直す',
  },
  approved: {
    title: '年齢確認が完了しました',
    accent: '完了しました',
    message: '友達と好きなだけトークできます。証明書の画像は削除しました。',
    openChats: 'トークへ',
  },
  rejectedTitle: '年齢を確認できませんでした',
  reasons: {
    unreadable: '写真がぼやけているか暗いため、読み取れませんでした。',
    required_field_hidden:
      '必要な4項目のいずれかが隠れているか、切れていました。',
    unsupported_document: 'この種類の証明書はご利用いただけません。',
    document_expired: '証明書の有効期限が切れています。',
    birth_date_mismatch: '生年月日が登録内容と一致しませんでした。',
    underage: '証明書の年齢が18歳未満でした。',
    expired:
      '申し訳ありません。72時間以内に確認できなかったため、画像を削除しました。再提出いただくと、元の順番のまま審査します。',
    other: 'この写真では年齢を確認できませんでした。',
  },
  errors: {
    already_verified: '年齢確認はすでに完了しています。',
    capture_failed: '画像を作成できませんでした。もう一度お試しください。',
  },
} satisfies typeof en;
