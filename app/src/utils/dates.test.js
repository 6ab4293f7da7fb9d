import { formatDayAndTime } from './dates';

beforeAll(() => jest.useFakeTimers({ now: new Date(2027, 0, 9, 12) }));

test.each([
  [new Date(2027, 0, 9, 9, 38), 'Today, 9:38 am'],
  [new Date(2027, 0, 8, 16, 12), 'Yesterday, 4:12 pm'],
  [new Date(2027, 0, 6, 0, 5), '6 Jan, 12:05 am'],
  [new Date(2026, 11, 28, 10, 0), '28 Dec 2026, 10:00 am'],
])('formatDayAndTime shows %s as "%s"', (date, expected) => {
  expect(formatDayAndTime(date.toISOString())).toBe(expected);
});
