import type { onboarding as en } from '../en/onboarding';

export const onboarding: typeof en = {
  stepCounter: 'Adım {{step}} / {{stepCount}}',
  body: {
    title: 'Önce seni biraz tanıyalım',
    text: 'Uzun koşularda ve yarış günü ne kadar yiyip içeceğini kilona göre hesaplıyoruz.',
    uses: {
      title: 'Kilona göre hesaplananlar',
      carbLoad: 'Karbonhidrat yüklemesi',
      meal: 'Yarış öncesi öğünün',
      caffeine: 'İstersen kafein dozun',
    },
    switchAccount: 'Başka bir hesap kullan',
    returningTitle: 'Tekrar hoş geldin',
    returningText: 'Bunları hesabından doldurduk. Güncel olmayan varsa değiştir.',
  },
  health: {
    title: 'Koşuların kendiliğinden gelsin',
    text: 'Pacelight, {{store}} verilerini yalnızca okur. Okuduğu hiçbir şey telefonundan çıkmaz.',
    reads: {
      runs: {
        title: 'Antrenman ve mesafe',
        text: 'Planını sana göre kurmak ve antrenmanlarını işaretlemek için',
      },
      heart: { title: 'Nabız', text: 'Ne kadar zorlandığını görmek için' },
      nights: {
        title: 'Uyku, dinlenik nabız ve nabız değişkenliği',
        text: 'Ağırdan alman gereken günleri bilmek için',
      },
    },
    found_one: '{{count}} koşu bulundu',
    found_other: '{{count}} koşu bulundu',
    foundText: 'Planın şu anki seviyenden başlayacak. Yeni koşuların kendiliğinden gelir.',
    emptyTitle: '{{store}} içinde henüz koşu yok',
    emptyText: 'Saatle koşuyorsan, saatinin uygulaması antrenmanlarını {{store}} ile paylaşmalı.',
    watchSteps: {
      open: 'Saatinin uygulamasını aç: Garmin Connect, Polar Flow ya da Samsung Health gibi.',
      share: 'Ayarlarında {{store}} bölümünü bul; antrenman, nabız ve uykuyu aç.',
      allow: '{{store}} içinde Pacelight’ın okuma iznini kontrol et, sonra buraya dön.',
    },
    manualTitle: 'Yine de başlayabilirsin',
    manualText: 'Planın sağlık verisi olmadan da çalışır. Şu an ne kadar koştuğunu sana soracağız.',
    checkAgain: 'Tekrar kontrol et',
  },
};
