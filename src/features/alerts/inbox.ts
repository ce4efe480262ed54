import type { AlertPage, AlertResponse } from '@/api/types';
import { formatDayLabel } from '@/format/date';

/** The alerts that one request marks as read. */
export type ReadTarget = { alertId: string } | 'all';

export interface AlertSection {
  title: string;
  data: AlertResponse[];
}

/** Returns `pages` with `target` read. An alert that is not loaded leaves the count for the server to update. */
export function markPagesRead(pages: AlertPage[], target: ReadTarget): AlertPage[] {
  const isMarked = (alert: AlertResponse) => !alert.read && (target === 'all' || alert.id === target.alertId);
  const markedCount = pages.flatMap((page) => page.items).filter(isMarked).length;
  return pages.map((page) => ({
    ...page,
    items: page.items.map((alert) => (isMarked(alert) ? { ...alert, read: true } : alert)),
    unreadCount: target === 'all' ? 0 : Math.max(0, page.unreadCount - markedCount),
  }));
}

/** Groups `alerts`, which are sorted newest first, by the day in the phone's time zone. */
export function groupAlertsByDay(alerts: AlertResponse[], now: Date): AlertSection[] {
  const sections: AlertSection[] = [];
  for (const alert of alerts) {
    const title = formatDayLabel(alert.createdAt, now);
    const lastSection = sections.at(-1);
    if (lastSection?.title === title) lastSection.data.push(alert);
    else sections.push({ title, data: [alert] });
  }
  return sections;
}
