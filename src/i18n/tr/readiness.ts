import type { readiness as en } from '../en/readiness';

export const readiness: typeof en = {
  title: 'Toparlanma',
  badgeLabel: 'Toparlanma: {{title}}. {{reason}}',
  titles: {
    go: 'İyi toparlandın',
    restingHrHigh: 'Bugün ağırdan al',
    hrvLow: 'Bugün ağırdan al',
    revised: 'Bugün ağırdan al',
    recovering: 'Önce iyileş',
    raceRecovery: 'Önce toparlan',
    noReading: 'Dün gece ölçüm yok',
    notEnoughData: 'Henüz yeterli veri yok',
    notConnected: 'Saatini bağla',
  },
  reasons: {
    go: 'Gece değerlerin normal görünüyor',
    restingHrHigh: 'Dinlenik nabzın {{rise}} atım yüksek',
    hrvLow: 'Nabız değişkenliğin {{drop}} düşük',
    revised: 'İlk ölçüm normalinin dışındaydı',
    recovering: 'Sayılara değil, bedenine kulak ver',
    raceRecovery: 'Yarış sonrası dinlenme günü',
    noReading: 'Bugün hissine güven',
    notEnoughData: '{{nightCount}}/{{minNightCount}} gece kaydedildi',
    notConnected: 'Ne kadar dinlendiğini her sabah gör',
  },
  explanations: {
    go: 'Dün geceki ölçümlerde seni yavaşlatacak bir şey yok. Yine de yorgunsan hissine güven.',
    restingHrHigh: 'Kalbin gece her zamankinden çok çalıştı. Hafif bir gün iyi gelir.',
    hrvLow: 'Vücudun gece her zamanki kadar dinlenemedi. Hafif bir gün iyi gelir.',
    revised:
      'Saatin ölçümü sonradan güncelledi. Koşun sürekli değişmesin diye bugün hafif kalıyor.',
    recovering:
      'Saat ağrıyı ya da hastalığı hissedemez. Sayılar ne derse desin kendine zaman tanı.',
    raceRecovery: 'Yarıştan sonra bacakların bu sayılardan daha geç toparlanır. Bugün dinlen.',
    noReading:
      'Saatini taktıysan uygulamasını açıp eşitle, sonra bu ekranı aşağı çek. O zamana kadar hissine güven.',
    notEnoughData:
      'Yatarken saatini çıkarma. {{minNightCount}} gece sonra senin normalini öğrenmiş oluruz. O zamana kadar hissine güven.',
    notConnected:
      'Nabız ve uyku verilerine izin ver, her sabah geceni normalinle karşılaştıralım. Hepsi bu telefonda kalır.',
  },
  readFailed: 'Sağlık verilerin şu an okunamadı; dün gece eksik olabilir.',
  connect: 'Sağlık verilerini bağla',
  checkAccess: 'Sağlık izinlerini kontrol et',
  patterns: {
    singleNight: {
      title: 'Yalnızca bir gece',
      message: 'Geç yemek, alkol ya da zorlu bir koşu buna yol açabilir. Genelde bir günde geçer.',
    },
    repeated: {
      title: 'Son {{dayCount}} gecede {{nightCount}} kez',
      message: 'Eğilim demek için erken. Bugünü hafif geçir, iyi beslen ve erken yat.',
    },
    trend: {
      title: 'Bir eğilim var: son {{dayCount}} gecede {{nightCount}} kez',
      message:
        'Yorgunluk ya da stres birikmiş olabilir; belki de hastalanıyorsun. Birkaç gün uykuyu öne al. Sürerse ya da kendini kötü hissedersen bir doktora danış.',
    },
  },
  metrics: {
    restingHr: {
      title: 'Dinlenik nabız',
      value: '{{value}} atım/dk',
      outOfRange: '{{deviation}} atım yüksek',
      threshold: '{{value}} ve üstü: hafif gün',
      absent: 'Son iki haftada saatinden veri gelmedi.',
    },
    hrv: {
      title: 'Nabız değişkenliği',
      value: '{{value}} ms',
      outOfRange: '{{deviation}} düşük',
      threshold: '{{value}} ve altı: hafif gün',
      absent: 'Birçok saat bunu paylaşmaz. Dinlenik nabız tek başına yeterli.',
    },
  },
  inRange: 'Normal aralıkta',
  progress: '{{nightCount}}/{{minNightCount}} gece',
  noReading: 'Ölçüm yok',
  usual: 'Normalin {{value}}',
  sleepMedianNote: 'Sen uyurken ölçüldü; saatinde gördüğün değerden farklı olabilir.',
  otherSeriesNote:
    'Başka bir cihazla ya da yöntemle ölçülen geceler karşılaştırılamadığı için hesaba katılmadı.',
  chart: {
    summary:
      '{{title}}, son {{dayCount}} gece. En düşük {{min}}, en yüksek {{max}}. Dün gece: {{lastNight}}.',
    baselineSummary: '{{usual}}. {{threshold}}. Aralık dışındaki gece sayısı: {{nightCount}}.',
  },
  sleep: { title: 'Uyku', hint: 'Yalnızca bilgi için: uyku süresi sonucu değiştirmez.' },
  method: {
    title: 'Nasıl hesaplanıyor?',
    message:
      'Dün geceyi önceki {{dayCount}} günün ortalamasıyla karşılaştırırız. Dinlenik nabzın en az {{rise}} yükseldiyse ya da nabız değişkenliğin (atımlar arasındaki küçük farklar) en az {{drop}} düştüyse günü hafif geçirmeni öneririz. Bu bir öneridir, tanı değildir.',
  },
};
