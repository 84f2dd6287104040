import { addDaysToDate } from '@intray/rules/dates.js';
import { formatPlainDate } from './format';

export function formatRelativeDate(date, today) {
  if (date === today) return 'Today';
  return date === addDaysToDate(today, -1) ? 'Yesterday' : formatPlainDate(date);
}

/** Either end of the period may be open. */
export function formatPeriod({ from, to }) {
  if (!to) return `From ${formatPlainDate(from)}`;
  if (!from) return `Until ${formatPlainDate(to)}`;
  return from === to ? formatPlainDate(from) : `${formatPlainDate(from)} – ${formatPlainDate(to)}`;
}
