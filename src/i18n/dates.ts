import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ja } from 'date-fns/locale/ja';
import { ko } from 'date-fns/locale/ko';
import { zhCN } from 'date-fns/locale/zh-CN';

const DATE_LOCALES: Record<string, Locale> = { en: enGB, ja, ko, zh: zhCN };

/** Formats a date for display, such as `10 Jan 2027`. */
export function formatDisplayDate(date: Date, language: string): string {
  const pattern = language === 'en' ? 'PP' : 'PPP';
  return format(date, pattern, { locale: DATE_LOCALES[language] });
}

export function formatDisplayTime(date: Date, language: string): string {
  return format(date, 'p', { locale: DATE_LOCALES[language] });
}
