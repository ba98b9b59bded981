import { formatDayAndTime } from './dates';

test.each([
  ['2027-01-08T09:05', 'today at 09:05'],
  ['2027-01-07T16:20', 'yesterday at 16:20'],
  ['2027-01-04T16:20', '4 Jan at 16:20'],
  ['2026-12-18T16:20', '18 Dec 2026 at 16:20'],
])('on 8 January 2027, %s reads "%s"', (localTime, expectedText) => {
  jest.setSystemTime(new Date('2027-01-08T12:00'));

  expect(formatDayAndTime(new Date(localTime).toISOString())).toBe(expectedText);
});
