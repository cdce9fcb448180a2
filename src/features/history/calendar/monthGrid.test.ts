import {addMonths, listMonthWeeks} from './monthGrid';

it('starts each week on Sunday for a Sunday-first phone', () => {
  const weeks = listMonthWeeks('2027-01', 7);

  expect([weeks[0]?.[0], weeks.at(-1)?.[0], weeks.length]).toEqual(['2026-12-27', '2027-01-31', 6]);
});

it('needs four rows for a February that starts on the first weekday', () => {
  expect(listMonthWeeks('2027-02', 1).map(week => week[0])).toEqual([
    '2027-02-01',
    '2027-02-08',
    '2027-02-15',
    '2027-02-22',
  ]);
});

it('steps back across a year', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});
