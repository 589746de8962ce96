import type { progress as en } from '../en/progress';

export const progress: typeof en = {
  eyebrow: 'Son {{weekCount}} hafta',
  chart: {
    thisWeek: 'Bu hafta',
    lastWeek: 'Geçen hafta',
    weeksAgo: '{{weekCount}} hafta önce',
    runs_one: '{{count}} koşu · {{duration}}',
    runs_other: '{{count}} koşu · {{duration}}',
    noRuns: 'Koşu yok',
    summary: 'Haftalık mesafe. {{weeks}}',
    total: '{{weekCount}} hafta',
    average: 'Haftalık ort.',
    longestRun: 'En uzun koşu',
  },
  streaks: {
    current: 'Güncel seri',
    longest: 'En uzun seri',
    days_one: '{{count}} gün',
    days_other: '{{count}} gün',
    rule: 'Plandaki dinlenme günleri de seriye sayılır.',
    restart: 'Sıradaki koşunla yeni bir seri başlar.',
    dayKinds: { run: 'Koşu', rest: 'Planlı dinlenme', none: 'Koşu yok', open: 'Gün bitmedi' },
  },
  bests: {
    title: 'Kişisel rekorlar',
    distances: { '1k': '1K', '5k': '5K', '10k': '10K', half: 'Yarı maraton', marathon: 'Maraton' },
    new: 'Yeni',
    averagePace: 'Ortalama tempodan',
    averagePaceNote: 'Ara süreleri olmayan koşu, ortalama temposuyla sayılır.',
    awaitingRace: 'Yarışın: {{date}}',
    raceToday: 'Büyük gün bugün',
    unset: 'Henüz derece yok',
  },
  afterBreak: {
    title: 'Hazırsan başlayalım',
    message: 'Sıradaki koşunla haftalık grafiğin geri gelir. Rekorların yerinde duruyor.',
    action: 'Koşu ekle',
  },
  empty: {
    title: 'Her şey bir koşuyla başlar',
    message: 'Haftalık mesafen, serilerin ve rekorların burada birikir.',
    action: 'İlk koşunu ekle',
  },
};
