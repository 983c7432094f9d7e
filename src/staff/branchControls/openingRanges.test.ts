import {
  areRangesValid,
  findRangeProblems,
  isOvernightRange,
  parseClockTime,
  toOpeningRanges,
  toRangeInputs,
} from './openingRanges';

it.each([
  ['6', '06:00'],
  ['18', '18:00'],
  ['630', '06:30'],
  ['0630', '06:30'],
  ['1830', '18:30'],
  ['6.30', '06:30'],
  ['6,30', '06:30'],
  ['06:30', '06:30'],
  [' 6.30 Uhr ', '06:30'],
  ['0', '00:00'],
  ['24', '00:00'],
])('parses %j as %s', (text, expected) => {
  expect(parseClockTime(text)).toBe(expected);
});

it.each(['', 'früh', '25', '24:30', '6.3', '6:60', '12345', '-6'])(
  'rejects the time %j',
  text => {
    expect(parseClockTime(text)).toBeUndefined();
  },
);

it('marks a range that opens inside another', () => {
  const inputs = toRangeInputs([
    ['8', '13'],
    ['12', '18'],
  ]);

  expect(findRangeProblems(inputs)).toEqual([{}, { open: 'overlap' }]);
});

it('marks a range that opens inside an overnight range', () => {
  const inputs = toRangeInputs([
    ['23', '2330'],
    ['22', '2'],
  ]);

  expect(findRangeProblems(inputs)).toEqual([{ open: 'overlap' }, {}]);
});

it('marks only the field that holds no time', () => {
  expect(findRangeProblems([{ open: '6', close: '' }])).toEqual([
    { close: 'time' },
  ]);
});

it('accepts a range that opens when another closes', () => {
  const inputs = toRangeInputs([
    ['8', '13'],
    ['13', '18'],
  ]);

  expect(areRangesValid(inputs)).toBe(true);
});

it('sorts ranges by opening time', () => {
  const inputs = toRangeInputs([
    ['15', '18'],
    ['8', '13'],
  ]);

  expect(toOpeningRanges(inputs)).toEqual([
    ['08:00', '13:00'],
    ['15:00', '18:00'],
  ]);
});

it.each([
  ['22', '2', true],
  ['6', '6', true],
  ['18', '24', false],
  ['6', '18', false],
  ['6', '', false],
])('reports whether %j to %j is overnight: %s', (open, close, expected) => {
  expect(isOvernightRange({ open, close })).toBe(expected);
});
