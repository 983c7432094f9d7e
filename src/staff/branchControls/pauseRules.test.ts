import { calculatePauseEnd } from './pauseRules';

const nowMs = Date.parse('2027-03-09T22:10:40+01:00');

it('counts a pause from the current minute', () => {
  expect(calculatePauseEnd(30, {}, nowMs)).toBe('2027-03-09T21:40:00.000Z');
});

it('ends the rest of the day at midnight in Berlin', () => {
  const branch = { closesAt: '2027-03-09T22:00:00Z' };

  expect(calculatePauseEnd('restOfDay', branch, nowMs)).toBe(
    '2027-03-09T23:00:00.000Z',
  );
});

it('extends the rest of the day to a closing time after midnight', () => {
  const branch = { closesAt: '2027-03-10T01:00:00Z' };

  expect(calculatePauseEnd('restOfDay', branch, nowMs)).toBe(branch.closesAt);
});
