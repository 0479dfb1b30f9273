import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { dayInWords, daysInWords } from '../../utils/dayWording';
import { readTypedDays } from '../../utils/typedDays';

const NOW = new Date(2027, 0, 7, 0, 30);
const read = (text) => readTypedDays(text, NOW);

test.each([
  ...['2027-01-06', '2027/1/6', '20270106', '6.1.2027', '06.01.27', '6.1.', ' 6  JAN ', '6jan', 'yesterday'],
  ...['Jan 6', 'January 6th, 2027', '6th of January', '06-Jan-27', 'Wed 6 Jan', '2027 Jan 6'],
])('"%s" is 6 January 2027', (text) => {
  expect(read(text)).toEqual({ from: '2027-01-06', to: '2027-01-06' });
});

test.each([
  ['25/12', '2026-12-25', '2026-12-25'],
  ['12/25/2026', '2026-12-25', '2026-12-25'],
  ['1/1', '2027-01-01', '2027-01-01'],
  ['31 jan', '2027-01-31', '2027-01-31'],
  ['1st August', '2026-08-01', '2026-08-01'],
  ['December', '2026-12-01', '2026-12-31'],
  ['sept 2026', '2026-09-01', '2026-09-30'],
  ['2/2024', '2024-02-01', '2024-02-29'],
  ['2026-11', '2026-11-01', '2026-11-30'],
  ['Last Month', '2026-12-01', '2026-12-31'],
  ['last 7 days', '2027-01-01', '2027-01-07'],
])('"%s" runs from %s to %s', (text, from, to) => {
  expect(read(text)).toEqual({ from, to });
});

test('a date that reads two ways is never guessed', () => {
  expect(read('6/1')).toEqual({ problem: 'Write 6 Jan or 1 Jun' });
  expect(read('03-04-26')).toEqual({ problem: 'Write 3 Apr 2026 or 4 Mar 2026' });
});

test.each([
  '6',
  '31 Feb',
  '29.2.2027',
  '0 Jan',
  '13/13',
  '6 ju',
  '6 Jan 202',
  '1.2.3.4',
  'Jan Feb',
  'soon',
  '-',
  '400 Jan',
])('"%s" is no date', (text) => {
  expect(read(text)).toEqual({ problem: 'Write a date such as 6 Jan 2027' });
});

test('every day of a leap year reads back as the app writes it', () => {
  for (let offset = 0; offset < 366; offset += 1) {
    const day = format(addDays(new Date(2024, 0, 1), offset), 'yyyy-MM-dd');
    expect(read(dayInWords(day))).toEqual({ from: day, to: day });
  }
});

test('a span is worded by the ends that it has', () => {
  expect(daysInWords({ from: '2027-01-06' })).toBe('From 6 Jan 2027');
  expect(daysInWords({ to: 'nonsense' })).toBe('Up to nonsense');
  expect(daysInWords({ from: '2027-01-06', to: '2027-01-06' })).toBe('6 Jan 2027');
});
