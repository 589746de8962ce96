import type { settings as en } from '../en/settings';

export const settings: typeof en = {
  preferences: {
    title: 'Sen',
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
  race: {
    title: 'Yarış',
    set: 'Yarış belirle',
    setHint: 'Mesafeyi ve tarihi seç, planın hazır olsun',
    delete: 'Yarışı sil',
    deleteTitle: 'Bu yarış silinsin mi?',
    deleteText: 'Planı da silinir ve bu geri alınamaz. Koşuların kalır.',
    deleted: 'Yarış silindi',
  },
  health: {
    title: 'Sağlık verileri',
    granted_one: 'Bağlı · {{count}} koşu',
    granted_other: 'Bağlı · {{count}} koşu',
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
    free: 'Koşuların ve gelişimin hep ücretsiz. Pro, planı ve koçu ekler.',
    lapsed: 'Yarışın ve planın, döndüğünde seni bekliyor olacak.',
    trialEnds: '{{date}} tarihine kadar ücretsiz. Ücret alınmaz.',
    paidUntil: '{{date}} tarihine kadar ödendi',
    grace: 'Aboneliğini kontrol edebilmemiz için {{date}} tarihine kadar internete bağlan.',
    getPro: 'Pro’ya geç',
    seeOffers: 'Abonelikleri gör',
    manage: 'Aboneliği yönet',
  },
  account: {
    title: 'Hesap',
    signOut: 'Çıkış yap',
    signOutTitle: 'Çıkış yapılsın mı?',
    signOutText: 'Koşuların ve planın bu telefonda kalır; yeniden giriş yaptığında hazır olur.',
  },
};
