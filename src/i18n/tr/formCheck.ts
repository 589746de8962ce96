import type { formCheck as en } from '../en/formCheck';

export const formCheck: typeof en = {
  title: 'Koşu analizi',
  cadenceUnit: 'adım/dk',
  privacy: 'Telefonunda incelenir, dışarı çıkmaz.',
  guide: {
    title: 'Nasıl koştuğunu gör',
    intro: 'Yandan {{seconds}} saniye çek; kadansını, simetrini ve neyi deneyebileceğini öğren.',
    setupLabel: 'Nerede koşacaksın',
    open: 'Kamerayı hazırla',
    distance: { km: '5–8 m', mi: '15–25 fit' },
    phone: {
      title: 'Telefonunu sabitle',
      detail: 'Aydınlık bir yerde, kalça hizasında, yatay ve ekranı sana dönük dursun.',
    },
    outdoors: {
      label: 'Açık alan',
      position: {
        title: '{{distance}} uzaklaş',
        detail: 'Baştan ayağa kadraja sığ, görüntüde başka kimse olmasın.',
      },
      run: {
        title: 'Telefonun önünden birkaç kez geç',
        detail: 'Yandan görünecek şekilde, hafif tempoda koş. Dönüşü kadrajın dışında yap.',
      },
    },
    treadmill: {
      label: 'Koşu bandı',
      position: {
        title: 'Bandı yandan çek',
        detail: 'Baştan ayağa kadraja sığ, görüntüde başka kimse olmasın.',
      },
      run: {
        title: 'Hafif tempoda koş',
        detail: 'Önce geri sayımı başlat, sonra banda çıkıp hızlan.',
      },
    },
  },
  denied: {
    title: 'Kamera izni kapalı',
    message:
      'Koşu analizi, koşunun {{seconds}} saniyesini sessiz olarak kaydeder. Ayarlar’dan Pacelight’a kamera izni ver, sonra buraya dön.',
  },
  history: {
    trendTitle: 'Kadans değişimi',
    trendCaption: 'Son {{total}} analizin',
    trendSummary: 'Dakikadaki adım sayısı, en eski analizden başlayarak: {{values}}.',
    title: 'Analizlerin',
    symmetry: 'Simetri {{value}} ± {{margin}}',
    showMore: 'Önceki analizleri göster',
  },
  change: {
    up: '{{date}} ölçümünden {{difference}} fazla',
    down: '{{date}} ölçümünden {{difference}} az',
    same: '{{date}} ölçümüyle aynı',
  },
  capture: {
    framingTitle: 'Tüm vücudun görünsün',
    framingHint: 'Başın ve ayakların köşelerin içinde kalsın.',
    rotateHint: 'Daha çok adım sığması için telefonu yan çevir.',
    start: '{{seconds}} sn geri sayımı başlat',
    countdown: 'Yerini al',
    recording: 'Koşmaya devam',
    recordingLabel: 'Kayıt sürüyor, {{seconds}} saniye kaldı',
  },
  analysis: {
    title: 'Adımların inceleniyor',
    message: 'Artık durabilirsin. Video incelenirken Pacelight’ı açık tut.',
    progressLabel: 'Analiz ilerlemesi: {{percent}}',
  },
  failure: {
    poorLight: {
      title: 'Daha fazla ışıkla tekrar dene',
      message:
        'Video çok karanlıktı, seni seçemedik. Gün ışığında ya da aydınlık bir odada, ışık telefonun arkasındayken çek.',
    },
    noRunner: {
      title: 'Daha fazla ışıkla tekrar dene',
      message:
        'Videoda bir koşucu bulamadık. Tüm vücudun kadrajda kalsın; arka plandan ayırt edilen bir şey giy.',
    },
    movingCamera: {
      title: 'Telefon kıpırdamasın',
      message:
        'Görüntü oynadığı için sonuç yanlış çıkardı. Telefonu elde ya da bandın üstünde tutma, sağlam bir yere yasla.',
    },
    tooFewSteps: {
      title: 'Birkaç adım daha gerek',
      message:
        'Sayacak kadar düzenli adım göremedik. Tüm vücudun yandan görünürken koşmayı sürdür ve telefonun önünden daha sık geç.',
    },
    interrupted: {
      title: 'Kayıt yarıda kaldı',
      message:
        'Analiz için {{seconds}} saniyenin tamamı gerekiyor. Halka dolana kadar Pacelight açık kalsın, telefona dokunma.',
    },
    cameraUnavailable: {
      title: 'Kamera açılmadı',
      message: 'Kamerayı kullanan başka bir uygulama varsa kapat, sonra tekrar dene.',
    },
    processingFailed: {
      title: 'Analizi tamamlayamadık',
      message:
        'Video okunamadı ya da kaydedilemedi. Telefonunda boş yer olduğundan emin ol, sonra yeniden çek.',
    },
  },
  result: {
    cadence: 'Kadans',
    stepCount_one: '{{count}} adım sayıldı',
    stepCount_other: '{{count}} adım sayıldı',
    symmetry: 'Sağ/sol simetrisi',
    estimate: 'Tahmini',
    symmetryRange:
      'Büyük olasılıkla {{low}} ile {{high}} arasında. %100, iki ayağın yerde eşit süre kalması demek.',
    fewSteps: 'Koşu bandı ya da daha çok geçiş bu aralığı daraltır.',
    tipsTitle: 'Bir sonraki koşun için',
    play: 'Oynat',
    pause: 'Duraklat',
    slowMotion: 'Ağır çekim',
    normalSpeed: 'Normal hız',
    clipMissing: 'Bu video artık telefonda yok. Sonuçların duruyor.',
    delete: 'Analizi sil',
    deleteTitle: 'Bu analiz silinsin mi?',
    deleteMessage: 'Sonuçlar ve video bu telefondan silinir. Bunu geri alamazsın.',
    deleted: 'Analiz ve video silindi',
  },
  tips: {
    raiseCadence: {
      title: 'Adımlarını biraz sıklaştır',
      message:
        'Dakikada {{cadence}} adım attın. Tempoyu değiştirmeden, birer dakika {{targetCadence}} adımı dene. Kısa adım yere daha yumuşak basar.',
    },
    keepCadence: {
      title: 'Bu ritmi koru',
      message: 'Dakikada {{cadence}} adım hafif ve seri bir ritim. Yorulduğunda da korumaya çalış.',
    },
    reduceBounce: {
      title: 'Yukarı değil, ileri koş',
      message:
        'Her adımda gövden, boyuna oranla yaklaşık {{percent}} yükselip alçalıyor. Alçak bir tavan hayal et, yere sessiz bas.',
    },
    keepBounce: {
      title: 'Böyle akıcı kal',
      message:
        'Gövden, boyuna oranla yalnızca {{percent}} yükselip alçalıyor; gücün seni ileri taşıyor.',
    },
    unevenContact: {
      title: 'Dengene bir daha bak',
      message:
        'Bir ayağın yerde yaklaşık {{percent}} daha uzun kalıyor gibi. Düz zeminde yeniden çek. Tekrarlarsa ya da ağrın varsa bir fizyoterapiste görün.',
    },
  },
};
