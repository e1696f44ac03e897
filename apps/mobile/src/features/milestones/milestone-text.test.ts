import { formatEstimate } from './milestone-text';

test.each([
  ['2027-01-11', 'today'],
  ['2027-01-16', 'Saturday'],
  ['2027-01-23', 'Sat 23 Jan'],
  ['2027-04-10', 'early April'],
  ['2027-04-17', 'mid-April'],
  ['2027-04-24', 'late April'],
  ['2028-01-08', 'Jan 2028'],
])('on 11 January 2027, an estimate of %s reads "%s"', (date, expectedText) => {
  expect(formatEstimate(date, '2027-01-11')).toBe(expectedText);
});
