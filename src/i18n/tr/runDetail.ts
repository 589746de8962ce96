import type { runDetail as en } from '../en/runDetail';

export const runDetail: typeof en = {
  share: 'Paylaş',
  manualSource: 'Elle eklendi',
  stats: {
    heartRate: 'Nabız',
    cadence: 'Kadans',
    maxHeartRate: 'En yüksek nabız',
    firstHalf: 'İlk yarı',
    secondHalf: 'İkinci yarı',
  },
  session: {
    counts: 'Plandaki karşılığı: {{session}}',
    week: '{{name}} · {{week}}. hafta',
  },
  splits: {
    title: 'Ara süreler',
    fastest: 'En hızlı {{pace}}',
    caption: 'Tempo {{unit}} · uzun çubuk daha hızlı',
    summary: 'Ara süre grafiği. En hızlı {{fastPace}}, en yavaş {{slowPace}}.',
    split: '{{distance}}: {{pace}}',
    pace: 'Tempo',
    heartRate: 'Nabız',
    gpsJump: 'GPS sıçraması',
    showAll: 'Tümünü göster ({{total}})',
    showFewer: 'Daha az göster',
  },
  noSplits: {
    title: 'Bu koşunun ara süreleri yok',
    manual: 'Elle eklediğin için yalnızca toplamları var. Haftalık mesafene tam olarak eklenir.',
    health:
      'Saatin ya da uygulaman yalnızca toplamları paylaşmış. Koşu haftalık mesafene tam olarak eklenir.',
    noDistance: 'Mesafe olmayınca tempo ve rekor da olmuyor. Koşu yine de seriyi sürdürür.',
  },
  efforts: {
    title: 'En iyi dereceler',
    distances: { '1k': '1K', '5k': '5K', '10k': '10K', half: 'Yarı maraton', marathon: 'Maraton' },
    ranks: { first: 'Kişisel rekor', second: 'En iyi 2.', third: 'En iyi 3.' },
    averagePace: 'Koşunun ortalama temposundan hesaplandı.',
    excluded: 'Bu koşu kişisel rekorlarına sayılmıyor.',
  },
  exclude: {
    title: 'Rekorlara sayma',
    subtitle: 'Yanlış ölçülmüş koşular için',
  },
  edit: 'Koşuyu düzenle',
  delete: {
    action: 'Koşuyu sil',
    title: 'Bu koşu silinsin mi?',
    manual: 'Toplamlarından, rekorlarından ve planından çıkar. Bu işlem geri alınamaz.',
    health:
      'Toplamlarından, rekorlarından ve planından çıkar, yeniden içe aktarılmaz. {{store}} içindeki kaydı yerinde kalır.',
    done: 'Koşu silindi',
  },
  notFound: {
    title: 'Bu koşu artık yok',
    message: 'Silinmiş ya da aynı koşunun başka bir kaydıyla birleştirilmiş.',
  },
};
