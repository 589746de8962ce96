import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { tr } from 'date-fns/locale/tr';
import { parseISO } from 'date-fns/parseISO';

import type { Language } from './language';
import { MS_PER_MINUTE, type LocalDate, type Weekday } from '@/domain/calendar/localDate';

// date-fns abbreviates Saturday as `Cts`; Turkish phones and calendars write `Cmt`.
const localizeTurkishDay: typeof tr.localize.day = (day, options) =>
  tr.localize.day(day, options).replace('Cts', 'Cmt');

const LOCALES = { en: enGB, tr: { ...tr, localize: { ...tr.localize, day: localizeTurkishDay } } };

const DATE_PATTERNS = {
  day: { en: 'd', tr: 'd' },
  month: { en: 'MMM', tr: 'MMM' },
  monthYear: { en: 'MMMM yyyy', tr: 'MMMM yyyy' },
  dayMonth: { en: 'd MMM', tr: 'd MMM' },
  dayMonthYear: { en: 'd MMM yyyy', tr: 'd MMM yyyy' },
  dayLongMonth: { en: 'd MMMM', tr: 'd MMMM' },
  weekday: { en: 'EEE', tr: 'EEE' },
  longWeekday: { en: 'EEEE', tr: 'EEEE' },
  weekdayDay: { en: 'EEE d', tr: 'd EEE' },
  weekdayDayMonth: { en: 'EEE d MMM', tr: 'd MMM EEE' },
  weekdayDayMonthYear: { en: 'EEE d MMM yyyy', tr: 'd MMM yyyy EEE' },
  full: { en: 'EEEE d MMMM yyyy', tr: 'd MMMM yyyy EEEE' },
} satisfies Record<string, Record<Language, string>>;

export type DateStyle = keyof typeof DATE_PATTERNS;

export interface DateFormatter {
  formatDate: (date: LocalDate, style: DateStyle) => string;
  /** `15–21 Feb` or `28 Feb – 6 Mar` */
  formatDateRange: (startDate: LocalDate, endDate: LocalDate) => string;
  formatWeekday: (weekday: Weekday, width: 'narrow' | 'abbreviated' | 'wide') => string;
  /** `08:12`, as a clock at `utcOffsetMin` showed it. */
  formatTimeOfDay: (epochMs: number, utcOffsetMin: number) => string;
}

export function createDateFormatter(language: Language): DateFormatter {
  const locale = LOCALES[language];
  const formatDate: DateFormatter['formatDate'] = (date, style) =>
    format(parseISO(date), DATE_PATTERNS[style][language], { locale });

  return {
    formatDate,
    formatDateRange: (startDate, endDate) => {
      const end = formatDate(endDate, 'dayMonth');
      if (startDate === endDate) return end;
      return startDate.slice(0, 7) === endDate.slice(0, 7)
        ? `${formatDate(startDate, 'day')}–${end}`
        : `${formatDate(startDate, 'dayMonth')} – ${end}`;
    },
    formatWeekday: (weekday, width) => locale.localize.day(weekday, { width }),
    formatTimeOfDay: (epochMs, utcOffsetMin) =>
      new Date(epochMs + utcOffsetMin * MS_PER_MINUTE).toISOString().slice(11, 16),
  };
}
