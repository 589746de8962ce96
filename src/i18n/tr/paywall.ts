import type { paywall as en } from '../en/paywall';

export const paywall: typeof en = {
  restore: 'Geri yükle',
  generalTitle: 'Yarışa kadar her gün yanında bir koç.',
  generalText: 'Yarışını seç; Pro, planını şu anki koşularına göre kursun.',
  lapsedTitle: 'Planın bıraktığın yerde seni bekliyor.',
  lapsedText: 'Abone ol; planın şu anki seviyenden devam etsin.',
  planTitle: 'Sana uyum sağlayan bir plan.',
  planText: 'Yarışını seç; her gün koşularına, uykuna ve kaçırdıklarına göre ayarlansın.',
  fuelingTitle: 'Yarış günü ne yiyeceğini bil.',
  fuelingText: 'Jel, içecek ve karbonhidrat yüklemesi, yarışına ve kilona göre hesaplanır.',
  coachTitle: 'Her koşudan sonra bir koç notu.',
  coachText: 'Temponun ve nabzının ne anlattığını öğren, sonraki koşun için bir öneri al.',
  formTitle: 'Nasıl koştuğunu gör.',
  formText: '20 saniye çek; kadansını, simetrini ve ipuçlarını gör. Video telefonunda kalır.',
  startedTitle: 'Planın bugünden devam etmeye hazır.',
  planTitles: {
    '5k': '{{weekCount}} haftalık 5K planın hazır.',
    '10k': '{{weekCount}} haftalık 10K planın hazır.',
    half: '{{weekCount}} haftalık yarı maraton planın hazır.',
    marathon: '{{weekCount}} haftalık maraton planın hazır.',
  },
  features: {
    plan: 'Sana göre şekillenen günlük plan',
    readiness: 'Toparlanma takibi ve koç notları',
    fueling: 'Yarış haftası ve günü için beslenme',
    form: 'Telefonunla koşu analizi',
  },
  trial: {
    name: '{{dayCount}} gün ücretsiz dene',
    detail: 'Ödeme gerekmez',
    action: '{{dayCount}} günlük denemeyi başlat',
    terms: '{{date}} günü kendiliğinden biter. Ücret alınmaz.',
  },
  annual: {
    name: 'Yıllık',
    detail: 'Yılda {{price}}',
    action: 'Yıllık abone ol',
    terms: 'Bugün {{price}} ödersin. Mağaza hesabından iptal edene kadar her yıl yenilenir.',
  },
  monthly: {
    name: 'Aylık',
    detail: 'Ayda {{price}}',
    action: 'Aylık abone ol',
    terms: 'Bugün {{price}} ödersin. Mağaza hesabından iptal edene kadar her ay yenilenir.',
  },
  options: 'Pro seçenekleri',
  saving: '{{percent}} tasarruf',
  loadingOffers: 'Fiyatlar yükleniyor',
  offersFailed: 'Fiyatlar yüklenemedi. Bağlantını kontrol et.',
  noOffers:
    'Abonelikler henüz açılmadı. Koşuların ve ilerlemen ücretsiz kalır, planın da saklanır.',
  storeIsSlow: 'Mağazadan yanıt bekleniyor. Burayı kapatabilirsin; onay gelince Pro açılır.',
  results: {
    trialStarted: 'Denemen başladı. Pro’nun tadını çıkar!',
    purchased: 'Pro’ya hoş geldin!',
    restored: 'Aboneliğin geri yüklendi.',
    cancelled: 'Satın alma iptal edildi. Ücret alınmadı.',
    notFound: 'Mağazada etkin bir aboneliğin görünmüyor.',
  },
  trialEnding: {
    title: 'Denemen {{date}} günü bitiyor',
    message: 'Ücret alınmaz; planın saklanır ama kilitlenir.',
    action: 'Pro ile devam et',
  },
  refusal: {
    title: 'Satın alma işlemini doğrulayamadık',
    invalidReceipt:
      'Mağaza bu işlemi onaylamadı. Ücret alındıysa Pro ekranında Geri yükle’ye dokun ya da mağazadan iade iste.',
    otherAccount:
      'Bu abonelik başka bir Pacelight hesabına ait. Kullanmak için o hesaba giriş yap.',
  },
  errors: {
    unreachable: 'İnternete bağlanıp tekrar dene.',
    trialUsed: 'Bu hesap ücretsiz denemesini kullanmış.',
    alreadySubscribed: 'Bu hesapta Pro zaten açık.',
    otherAccount: 'Bu abonelik başka bir Pacelight hesabına ait.',
    invalidReceipt: 'Bu aboneliği mağazadan doğrulayamadık.',
    billingUnavailable: 'Abonelikler henüz açılmadı.',
    server: 'Bizim tarafta bir sorun çıktı. Birazdan tekrar dene.',
    store: 'Mağaza işlemi tamamlayamadı. Birazdan tekrar dene.',
  },
};
