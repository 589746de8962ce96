import type { runs as en } from '../en/runs';

export const runs: typeof en = {
  title: 'Koşular',
  addRun: 'Koşu ekle',
  eyebrow: {
    imported_one: '{{store}} · {{count}} koşu',
    imported_other: '{{store}} · {{count}} koşu',
    manual: 'Koşu günlüğün',
  },
  formCheckHint: '20 saniye çek, ipuçlarını al',
  week: {
    current: 'Bu hafta',
    previous: 'Geçen hafta',
    summary_one: '{{count}} koşu · {{duration}}',
    summary_other: '{{count}} koşu · {{duration}}',
  },
  row: {
    morning: 'Sabah koşusu',
    afternoon: 'Gündüz koşusu',
    evening: 'Akşam koşusu',
    night: 'Gece koşusu',
    manual: 'Eklenen koşu',
    estimate: 'Tahmini',
    noDistance: 'Mesafe kaydı yok',
    heartRate: 'ortalama nabız {{bpm}}',
  },
  empty: {
    title: 'Henüz koşu yok',
    action: 'İlk koşunu ekle',
    connected:
      '{{store}} ile eşitlenen bir saat ya da uygulamayla koş, koşun buraya kendiliğinden gelsin.',
    manual: 'Son koşunu ekleyip günlüğünü başlat. Birkaç saniyeni alır.',
  },
  health: {
    stores: { appleHealth: 'Apple Sağlık', healthConnect: 'Health Connect' },
    notAsked: {
      title: 'Koşuların kendiliğinden gelsin',
      message: '{{store}} bağlantısını kur, saatindeki koşuları alalım. Hepsi bu telefonda kalır.',
      action: '{{store}} ile bağlan',
    },
    denied: {
      title: '{{store}} erişimi kapalı',
      message: 'İzin verene kadar koşularını elle eklemen gerekiyor.',
    },
    unavailable: {
      title: '{{store}} kullanılamıyor',
      message:
        'Bu telefonda yüklü değil ya da güncellenmesi gerekiyor. Koşularını yine de elle ekleyebilirsin.',
    },
    readFailed: {
      title: '{{store}} yanıt vermedi',
      message: 'Kayıtlı koşuların duruyor ama en yenileri eksik olabilir.',
    },
    importing: {
      title: 'Koşuların geliyor',
      waiting: '{{store}} okunuyor…',
      progress_one: 'Şu ana kadar {{count}} koşu okundu',
      progress_other: 'Şu ana kadar {{count}} koşu okundu',
    },
  },
  form: {
    date: 'Tarih',
    startTime: 'Başlangıç saati',
    distance: 'Mesafe',
    duration: 'Süre',
    durationHint: '45 dk ya da 1:05:30 gibi',
    avgHr: 'Ortalama nabız',
    bpm: 'atım/dk',
    pace: 'Ortalama tempo',
    paceHint: 'Mesafeyi ve süreyi yaz',
    paceDetail: '{{distance}}, süre {{duration}}',
    estimate:
      'Planından dolduruldu. Böyle kaydedersen tahmini sayılır, kişisel rekorlarına girmez.',
    save: 'Koşuyu kaydet',
    saved: '{{distance}} koşu eklendi',
    updated: 'Koşu güncellendi',
    duplicate: {
      title: 'Bu aynı koşu mu?',
      message: '{{date}} günü zaten {{distance}} koşun var. Yeniden eklersen iki kez sayılır.',
      confirm: 'Ayrı bir koşu olarak ekle',
    },
    errors: {
      date: {
        invalid: 'Koştuğun günü seç.',
        future: 'O gün henüz gelmedi.',
        tooOld: 'Bu tarih çok eski.',
      },
      startTime: {
        invalid: 'Saati 07:30 gibi yaz.',
        future: 'O saatte başlayan koşu henüz bitmedi.',
      },
      distance: {
        required: 'Ne kadar koştuğunu yaz.',
        invalid: '8 ya da 8,5 gibi bir sayı yaz.',
        tooShort: 'Bir koşu en az {{minDistance}} olmalı.',
        tooLong: 'Bir koşu en fazla {{maxDistance}} olabilir.',
      },
      duration: {
        required: 'Ne kadar sürdüğünü yaz.',
        invalid: 'Süreyi 45, 45:30 ya da 1:05:30 gibi yaz.',
        tooShort: 'Süre sıfırdan büyük olmalı.',
        tooLong: 'Bir koşu en fazla {{maxDuration}} sürebilir.',
        tooFast: 'Bu, dünya rekorundan hızlı. Mesafeyi ve süreyi kontrol et.',
        tooSlow: 'Bu, yürüyüşten de yavaş. Mesafeyi ve süreyi kontrol et.',
      },
      avgHr: {
        invalid: '148 gibi bir sayı yaz.',
        outOfRange: '{{minBpm}} ile {{maxBpm}} arasında yaz ya da boş bırak.',
      },
    },
  },
};
