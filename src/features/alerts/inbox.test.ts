import { buildAlert } from '@tests/builders';

import { groupAlertsByDay, markPagesRead } from './inbox';

const PAGES = [
  { items: [buildAlert({ id: '3' }), buildAlert({ id: '2', read: true })], nextCursor: '2', unreadCount: 7 },
  { items: [buildAlert({ id: '1' })], nextCursor: '1', unreadCount: 7 },
];

test('alerts are grouped by their day in the time zone of the phone', () => {
  const alerts = [new Date(2027, 0, 11, 9), new Date(2027, 0, 11, 0, 1), new Date(2027, 0, 10, 23, 59)].map(
    (date) => buildAlert({ createdAt: date.toISOString() }),
  );

  expect(groupAlertsByDay(alerts, new Date(2027, 0, 11, 12))).toEqual([
    { title: 'Today', data: [alerts[0], alerts[1]] },
    { title: 'Yesterday', data: [alerts[2]] },
  ]);
});

test('marking an alert on a later page lowers the unread count of the first', () => {
  expect(markPagesRead(PAGES, { alertId: '1' })[0].unreadCount).toBe(6);
});

test('marking a read alert changes nothing', () => {
  expect(markPagesRead(PAGES, { alertId: '2' })).toEqual(PAGES);
});

test('marking all also clears the count of the alerts that are not loaded', () => {
  expect(markPagesRead(PAGES, 'all')[0].unreadCount).toBe(0);
});
