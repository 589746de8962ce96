import type { raceSetup as en } from '../en/raceSetup';

export const raceSetup: typeof en = {
  title: {
    create: 'Yarışını seç',
    edit: 'Yarışı düzenle',
  },
  save: {
    create: 'Yarışı kaydet',
    edit: 'Değişiklikleri kaydet',
  },
  skip: 'Yarışın yok mu? Şimdilik atla',
  heading: 'Hangi yarışa hazırlanıyorsun?',
  distance: 'Yarış mesafesi',
  distances: {
    '5k': '5K',
    '10k': '10K',
    half: 'Yarı maraton',
    marathon: 'Maraton',
  },
  shortDistances: {
    '5k': '5K',
    '10k': '10K',
    half: 'Yarı',
    marathon: 'Maraton',
  },
  date: 'Yarış tarihi',
  dateHint: '{{date}} ve sonrasında herhangi bir gün.',
  weekCount_one: '{{count}} hafta',
  weekCount_other: '{{count}} hafta',
  level: {
    heading: 'Şu an ne kadar koşuyorsun?',
    intro:
      'Son haftalardan bir koşunu göremedik; sana en uygun olanı seç. Sayıları sonra değiştirebilirsin.',
    title: 'Seviye',
    names: {
      new: 'Yeni başlıyorum',
      occasional: 'Ara sıra',
      regular: 'Düzenli',
      experienced: 'Çoğu gün',
    },
    newDescription: 'Biraz koşup biraz yürüyerek başla',
    description: 'Haftada {{weekly}}, en uzunu {{longest}}',
  },
  sections: {
    training: 'Antrenmanın',
    optional: 'İsteğe bağlı',
  },
  base: {
    title: 'Başlangıç noktan',
    value: 'Haftada {{distance}}',
    longest: 'En uzun koşu {{distance}}',
    longestImported: 'En uzun koşu {{distance}} · son koşularından',
    intro: 'Planın bunun üstüne kurulacak; umduğunu değil, gerçekten koştuğunu yaz.',
    weekly: 'Sıradan bir haftadaki mesafe',
    longestField: 'Son bir aydaki en uzun koşu',
  },
  runDays: {
    title: 'Koşu günleri',
    longRunDay: 'Uzun koşu günü',
    summary: 'Uzun koşu: {{day}}',
    recommended: 'Haftalık mesafen için {{dayCount}} gün öneriyoruz.',
    threeDays: 'Haftada üç gün koşarsan koşuların birbirine yakın uzunlukta olur.',
    beginner: 'Haftada üç günle, gün aşırı koşarak başlarsın.',
  },
  name: {
    title: 'Yarışın adı',
    label: 'Ad',
    placeholder: 'İstanbul Maratonu',
  },
  goal: {
    title: 'Hedef süre',
    hint: 'Örneğin {{example}}. Amacın bitirmekse boş bırak.',
    pace: '{{time}}, yani {{pace}}',
    ambitious:
      'Şu anki formuna göre iddialı bir hedef. Antrenman tempoların formun geliştikçe hızlanacak.',
  },
  result: {
    title: 'Son yarış sonucun',
    intro:
      'Son bir yıldaki bir yarış ya da tam eforlu koşu, tempolarını en doğru şekilde belirler.',
    distance: 'O yarışın mesafesi',
    time: 'Bitirme süresi',
    hint: 'Örneğin {{example}}.',
    date: 'O yarışın tarihi',
    value: '{{distance}}, {{time}}',
  },
  weeklyMax: {
    title: 'Haftalık üst sınır',
    label: 'Bir haftadaki mesafe',
    hint: 'Hiçbir hafta bunu aşmaz. Boş bırakırsan plan karar verir.',
  },
  runWalk: {
    title: 'Koş-yürü',
    subtitle: 'Uzun koşularda ve yarışta 4 dakika koş, 1 dakika yürü',
  },
  doctor: {
    title: 'Başlamadan önce',
    message:
      'Kalp, akciğer ya da böbrek hastalığın, diyabetin veya yüksek tansiyonun varsa ya da hamileysen önce doktora danış. Göğüs ağrısı, bayılma hissi veya olağan dışı nefes darlığında dur ve yardım al.',
  },
  projection: {
    title: 'Planın',
    empty: 'Planını burada görmek için mesafe ve tarih seç.',
    invalid: 'Planını görmek için işaretli alanı düzelt.',
    caption: 'haftalık {{unit}}',
    bar: '{{number}}. hafta · {{distance}}',
    summary: '{{weeks}} boyunca haftalık mesafe; en yoğun hafta {{peak}}.',
    peakWeek: 'Zirve haftası',
    longestRun: 'En uzun koşu',
    firstWorkout: 'İlk koşu · {{date}}',
  },
  warning: {
    title: 'En uzun koşun kısa kalıyor',
    message:
      'Mesafeyi güvenli artırırsak yarıştan önce en fazla {{longest}} koşabilirsin. Bu mesafe en az {{sufficient}} ister; son bölümün zor geçeceğini bil.',
    runWalkMessage:
      'En uzun koşun {{longest}} oluyor; bu mesafe ise en az {{sufficient}} ister. Yürüyüş molaları yardım eder ama son bölümün zor geçeceğini bil.',
  },
  alternatives: {
    title: 'Diğer seçeneklerin',
    shorterDistance: '{{distance}}, aynı gün',
    laterDate: 'Yarış tarihi {{date}}',
    runWalk: 'Aynı yarış, koş-yürü',
    summary: '{{weeks}} · zirve {{peak}}',
    stillShort: 'En uzun koşu {{longest}}, yine kısa',
    sufficient: 'En uzun koşu {{longest}}, yeterli',
    undo: 'Önceki seçimime dön',
  },
  changes: {
    title: 'Neler değişiyor',
    footer: 'Geçmiş antrenmanların olduğu gibi kalır.',
    length: 'Plan süresi',
    was: 'önceden {{before}}',
  },
  errors: {
    distanceRequired: 'Bir yarış mesafesi seç.',
    dateRequired: 'Yarış tarihini seç.',
    tooSoon: 'Plan için en az 4 hafta gerekir. En erken yarış tarihi {{earliestDate}}.',
    tooLate: 'Plan en fazla iki yılı kapsar. En geç yarış tarihi {{latestDate}}.',
    notANumber: 'Bir sayı yaz, örneğin 12,5.',
    outOfRange: '{{min}} ile {{max}} {{unit}} arasında bir mesafe yaz.',
    tooFewRunDays: 'En az 3 koşu günü seç.',
    tooManyRunDays: 'Haftada en az bir günü dinlenmeye ayır.',
    longRunDayNotRunDay: 'Uzun koşu günün, koşu günlerinden biri olmalı.',
    nameTooLong: 'En fazla {{maxLength}} karakter kullan.',
    notATime: '52:30 ya da 3:45:00 gibi bir süre yaz.',
    timeTooFast: 'Bu, dünya rekorundan hızlı. Süreyi kontrol et.',
    timeTooSlow: 'Bu, yürüyüş temposuna denk geliyor. Süreyi kontrol et.',
    resultDateRequired: 'O yarışın tarihini seç.',
  },
};
