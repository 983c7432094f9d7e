import { applyOverrideChange, listUpcomingPeriods } from './hoursOverrides';

const today = '2027-03-09';
const buildClosedDay = date => ({ date, ranges: [] });

it('replaces an override of the same date', () => {
  const addedOverrides = [{ date: today, ranges: [['08:00', '12:00']] }];

  expect(
    applyOverrideChange([buildClosedDay(today)], { addedOverrides }, today),
  ).toEqual(addedOverrides);
});

it('removes only the overrides of removedDates', () => {
  const overrides = ['2027-03-10', '2027-03-11'].map(buildClosedDay);

  expect(
    applyOverrideChange(overrides, { removedDates: ['2027-03-10'] }, today),
  ).toEqual([buildClosedDay('2027-03-11')]);
});

it('drops overrides before yesterday', () => {
  const overrides = ['2027-03-07', '2027-03-08'].map(buildClosedDay);

  expect(applyOverrideChange(overrides, {}, today)).toEqual([
    buildClosedDay('2027-03-08'),
  ]);
});

describe('listUpcomingPeriods', () => {
  const listPeriodDates = overrides =>
    listUpcomingPeriods(overrides, today).map(period => period.dates);

  it('merges consecutive dates only', () => {
    const overrides = ['2027-04-01', '2027-03-31', '2027-04-03'].map(
      buildClosedDay,
    );

    expect(listPeriodDates(overrides)).toEqual([
      ['2027-03-31', '2027-04-01'],
      ['2027-04-03'],
    ]);
  });

  it('separates dates with different ranges', () => {
    const overrides = [
      buildClosedDay('2027-03-10'),
      { date: '2027-03-11', ranges: [['08:00', '12:00']] },
    ];

    expect(listPeriodDates(overrides)).toEqual([
      ['2027-03-10'],
      ['2027-03-11'],
    ]);
  });

  it('leaves out past dates', () => {
    const overrides = ['2027-03-08', today].map(buildClosedDay);

    expect(listPeriodDates(overrides)).toEqual([[today]]);
  });
});
