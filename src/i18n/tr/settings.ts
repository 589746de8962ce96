import type { settings as en } from '../en/settings';

export const settings: typeof en = {
  preferences: {
    title: 'Tercihlerin',
    language: 'Dil',
    languageNames: { en: 'English', tr: 'Türkçe' },
    units: 'Birim',
    unitNames: { km: 'Kilometre', mi: 'Mil' },
  },
  weight: {
    label: 'Kilon',
    edit: 'Kilonu güncelle',
    unit: 'kg',
    value: '{{weight}} kg',
    notSet: 'Girilmedi',
    inPounds: 'Yaklaşık {{weight}} lb',
    errors: {
      empty: 'Kilonu kilogram olarak yaz.',
      notNumber: 'Kilogram olarak bir sayı yaz, örneğin 70,5.',
      outOfRange: '{{min}} ile {{max}} kg arasında bir değer yaz.',
    },
  },
  caffeine: 'Yarış günü kafein',
  race: {
    title: 'Yarış',
    set: 'Yarış seç',
    setHint: 'Mesafeyi ve tarihi seç, planın hazır olsun',
    hidden: 'Yarışın ve planın saklanıyor',
    hiddenHint: 'Görmek ve düzenlemek için Pro’ya geç',
    delete: 'Yarışı sil',
    deleteTitle: 'Bu yarış silinsin mi?',
    deleteText:
      'Antrenman planı, beslenme planı ve beslenme kayıtları da silinir. Bu geri alınamaz. Koşuların kalır.',
    deleted: 'Yarış silindi',
  },
  health: {
    title: 'Sağlık ve saat',
    granted_one: 'Bağlı · {{count}} koşu',
    granted_other: 'Bağlı · {{count}} koşu',
    watchView: 'Saat görünümü',
    watchViewHint: 'Bugünkü koşun ve toparlanman tek bakışta',
    notConnected: 'Bağlı değil',
  },
  subscription: {
    names: {
      free: 'Ücretsiz',
      lapsed: 'Pro sona erdi',
      trial: 'Pro denemesi',
      monthly: 'Pro, aylık',
      annual: 'Pro, yıllık',
    },
    free: 'Koşuların ve ilerlemen hep ücretsiz. Pro, planı ve koçu ekler.',
    lapsed: 'Koşuların ve ilerlemen ücretsiz kalır. Hiçbir şey silinmedi.',
    trialEnds: '{{date}} tarihine kadar ücretsiz. Sonra kendiliğinden biter.',
    paidUntil: '{{date}} tarihine kadar ödendi',
    grace: 'Aboneliğini kontrol edebilmemiz için {{date}} tarihine kadar internete bağlan.',
    getPro: 'Pro’ya geç',
    seeOffers: 'Abonelikleri gör',
    manage: 'Aboneliği yönet',
  },
  data: {
    title: 'Verilerin',
    phone:
      'Koşuların, nabzın, uykun, planın, beslenme kayıtların ve analiz videoların. Bunlar bize hiç gelmez.',
    server: 'E-posta ya da Apple girişin, dilin, birimin, kilon, kafein tercihin ve Pro durumun.',
  },
  deletion: {
    action: 'Hesabı sil',
    title: 'Hesabın silinsin mi?',
    text: 'Hesabın sunucumuzdan; koşuların, planın, beslenme kayıtların ve analiz videoların da bu telefondaki Pacelight’tan silinir. Bu geri alınamaz.',
    healthStoreText: 'Telefonunun sağlık uygulamasındaki antrenmanların olduğu gibi kalır.',
    subscriptionText:
      'Hesabı silmek aboneliğini iptal etmez. Önce mağazadan iptal et, yoksa yenilenmeye devam eder.',
    confirm: 'Her şeyi sil',
    failed: 'Hesabını silme işlemi başlatılamadı. Tekrar dene.',
  },
  account: {
    title: 'Hesap',
    signOut: 'Çıkış yap',
    signedInWithApple: 'Apple ile giriş yaptın',
    signOutTitle: 'Çıkış yapılsın mı?',
    signOutText: 'Koşuların ve planın bu telefonda kalır; yeniden giriş yaptığında hazır olur.',
  },
};
