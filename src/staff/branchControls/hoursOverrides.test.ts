import { applyOverrideChange } from './hoursOverrides';

const today = '2027-03-09';
const buildClosedDay = date => ({ date, ranges: [] });

it('replaces an override of the same date', () => {
  const addedOverrides = [{ date: today, ranges: [['08:00', '12:00']] }];

  expect(
    applyOverrideChange([buildClosedDay(today)], { addedOverrides }, today),
  ).toEqual(addedOverrides);
});

it('removes only the override of removedDate', () => {
  const overrides = ['2027-03-10', '2027-03-11'].map(buildClosedDay);

  expect(
    applyOverrideChange(overrides, { removedDate: '2027-03-10' }, today),
  ).toEqual([buildClosedDay('2027-03-11')]);
});

it('drops overrides before yesterday', () => {
  const overrides = ['2027-03-07', '2027-03-08'].map(buildClosedDay);

  expect(applyOverrideChange(overrides, {}, today)).toEqual([
    buildClosedDay('2027-03-08'),
  ]);
});
