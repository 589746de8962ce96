import type { watch as en } from '../en/watch';

export const watch: typeof en = {
  title: 'Saat görünümü',
  size: { label: 'Saat boyutu', option: '{{sizeMm}} mm' },
  notice: {
    title: 'Şimdilik yalnızca telefonda',
    message:
      'Henüz watchOS ya da Wear OS uygulaması yok. Bu ekran gününü saat boyutunda gösterir; buradan değişiklik yapılmaz.',
  },
  face: {
    daysToRace: '{{dayCount}} gün',
    byFeel: '{{zone}}. bölgede kal',
    painFree: 'Ağrın yoksa koş',
    goal: 'Hedef {{time}}',
    next: 'Sıradaki: {{day}}',
    restTitle: 'Bugün koşu yok',
    restMessage: 'Dinlenmek de antrenmandır.',
    recovery: {
      rest: 'Henüz koşma. Yürü, beslen, uyu.',
      easy: 'Koşularını kısa ve hafif tut.',
      recovered: 'Yeni yarışını telefondan seç.',
    },
    afterRace: 'Yarış sonrası',
    outdated: { title: 'Güncelleniyor', message: 'Telefon eşitlenince bugünkü koşun görünür.' },
    beforePlan: 'Planın başlıyor',
    noRace: { title: 'Henüz yarış yok', message: 'Plan için telefondan bir yarış seç.' },
    pro: 'Plan ve toparlanma takibi Pro’da.',
  },
};
