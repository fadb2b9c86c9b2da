import type {Language} from '@evenway/contract';
import dayjs from 'dayjs';
import 'dayjs/locale/zh-cn';
import relativeTime from 'dayjs/plugin/relativeTime';

import {i18n} from '@/i18n';

dayjs.extend(relativeTime);

const DAYJS_LOCALES = {en: 'en', zh: 'zh-cn'};
const DATE_PATTERNS = {en: 'D MMM YYYY', zh: 'YYYY年M月D日'};

type OptionalText = string | false | null | undefined;

function splitDistance(distanceM: number) {
  const metres = Math.round(distanceM);
  return metres < 1000
    ? ({unit: 'metres', count: metres} as const)
    : ({unit: 'kilometres', count: Math.round(metres / 100) / 10} as const);
}

/** Returns "120 m" or "1.2 km". */
export function formatDistance(distanceM: number, language: Language): string {
  const {unit, count} = splitDistance(distanceM);
  return i18n.t(`common.unit.${unit}`, {count, lng: language});
}

/** Returns "120 metres", for speech and screen readers. */
export function formatSpokenDistance(
  distanceM: number,
  language: Language,
): string {
  const {unit, count} = splitDistance(distanceM);
  return i18n.t(`common.spokenUnit.${unit}`, {count, lng: language});
}

/** Returns "12 min" or "1 h 5 min", and never less than one minute. */
export function formatDuration(durationS: number, language: Language): string {
  const totalMinutes = Math.max(1, Math.round(durationS / 60));
  const hours = Math.floor(totalMinutes / 60);
  const values = {hours, minutes: totalMinutes % 60, lng: language};
  return hours > 0
    ? i18n.t('common.unit.hoursAndMinutes', values)
    : i18n.t('common.unit.minutes', values);
}

export function formatDate(isoDate: string, language: Language): string {
  return dayjs(isoDate).format(DATE_PATTERNS[language]);
}

/** Returns "2 hours ago" for a `timestamp` in milliseconds. */
export function formatAge(timestamp: number, language: Language): string {
  return dayjs(timestamp).locale(DAYJS_LOCALES[language]).fromNow();
}

/** Joins the non-empty `facts` into the one grey line of a row or a card. */
export function joinFacts(facts: OptionalText[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** Joins the non-empty `clauses` into one sentence for a screen reader. */
export function joinClauses(
  clauses: OptionalText[],
  language: Language,
): string {
  return clauses
    .filter(Boolean)
    .join(i18n.t('common.clauseSeparator', {lng: language}));
}
