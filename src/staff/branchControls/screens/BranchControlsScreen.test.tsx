import { screen, waitFor } from '@testing-library/react-native';
import { branch } from '../../../../dev/fakeApi/fixtures/catalog';
import {
  acceptedOrder,
  paidOrder,
} from '../../../../dev/fakeApi/fixtures/queue';
import { fakeApi, services } from '../../../../dev/testing/renderApp';
import { renderCounter } from '../../../../dev/testing/renderCounter';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../../dev/testing/userActions';
import { errors } from '../../../i18n/en/errors';

const patchRoute = 'PATCH /branches/:id';

async function openControls(overrides = {}) {
  fakeApi.setResponse('GET /branches/:id', { ...branch, ...overrides });
  fakeApi.setResponse(patchRoute, branch);
  await renderCounter();
  await pressButton('Branch controls');
}

async function findPatch() {
  await waitFor(() => expect(fakeApi.getRequests(patchRoute)).toHaveLength(1));
  return fakeApi.getRequests(patchRoute)[0].body;
}

it('ends a pause', async () => {
  await openControls({ pausedUntil: '2099-01-01T09:30:00Z' });

  await pressButton('End the pause');

  expect(await findPatch()).toEqual({ pausedUntil: null });
});

it('shows an error when a pause fails', async () => {
  await openControls();
  fakeApi.setError(patchRoute, 500, 'internal_error');

  await pressButton('30 min');

  expect(await screen.findByText(errors.internal_error)).toBeOnTheScreen();
});

it('saves an empty slot capacity as unlimited', async () => {
  await openControls({ slotCapacity: 12 });
  await pressButton(/Orders per quarter hour/);
  await fillField('Orders per quarter hour', '');

  await pressButton('Save');

  expect(await findPatch()).toHaveProperty('slotCapacity', null);
});

it('sends only the order limits that were edited', async () => {
  await openControls();
  await pressButton(/Preparation time/);

  await fillField('Preparation time', '20');
  await pressButton('Save');

  expect(await findPatch()).toEqual({ prepMinutes: 20 });
});

it('rejects more than 60 days of advance booking', async () => {
  await openControls();
  await pressButton(/Advance booking/);
  await fillField('Advance booking', '61');

  await pressButton('Save');

  expect(
    await screen.findByText('Enter a whole number from 0 to 60.'),
  ).toBeOnTheScreen();
});

it('copies the hours of a day to the chosen days', async () => {
  await openControls();
  await pressButton(/Weekly hours/);
  await pressButton('Monday: 06:00–18:00');
  await fillField('From', '630');
  await pressControl('checkbox', 'Holidays');
  await pressButton('Apply');
  await screen.findByLabelText('Monday: 06:30–18:00');

  await pressButton('Save');

  const ranges = [['06:30', '18:00']];
  expect(await findPatch()).toEqual({
    openingHours: { ...branch.openingHours, mon: ranges, holiday: ranges },
  });
});

it('keeps the hours of a day that another device changed during the edit', async () => {
  await openControls();
  await pressButton(/Weekly hours/);
  await pressButton('Monday: 06:00–18:00');
  await fillField('Until', '14');
  await pressButton('Apply');
  const openingHours = { ...branch.openingHours, tue: [] };
  fakeApi.setResponse('GET /branches/:id', {
    ...branch,
    name: 'Refetched branch',
    openingHours,
  });
  services.push.emitEvent({ type: 'branch_changed', branchId: branch.id });
  await screen.findByText('Refetched branch');

  await pressButton('Save');

  expect(await findPatch()).toEqual({
    openingHours: { ...openingHours, mon: [['06:00', '14:00']] },
  });
});

it('shows an invalid time beside its field', async () => {
  await openControls();
  await pressButton(/Weekly hours/);
  await pressButton('Monday: 06:00–18:00');
  await fillField('Until', '25');

  await pressButton('Apply');

  expect(
    await screen.findByText('Enter a time such as 6.30.'),
  ).toBeOnTheScreen();
});

it('asks before discarding the typed hours of a day', async () => {
  await openControls();
  await pressButton(/Weekly hours/);
  await pressButton('Monday: 06:00–18:00');
  await fillField('Until', '14');

  await pressButton('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it('shows the hours of each day after another day was edited', async () => {
  await openControls();
  await pressButton(/Weekly hours/);
  await pressButton('Monday: 06:00–18:00');
  await fillField('Until', '14');
  await pressButton('Apply');
  await screen.findByLabelText('Monday: 06:00–14:00');

  await pressButton('Tuesday: 06:00–18:00');

  await waitFor(() =>
    expect(screen.getByLabelText('Until')).toHaveDisplayValue('18:00'),
  );
});

it('closes the branch on each chosen date', async () => {
  await openControls();
  await pressButton(/Add a special day/);
  await pressButton('Next month');
  await pressControl('checkbox', / 14, /);
  await pressControl('checkbox', / 15, /);

  await pressButton('Save');

  expect((await findPatch()).hoursOverrides).toEqual([
    { date: expect.stringMatching(/-14$/), ranges: [] },
    { date: expect.stringMatching(/-15$/), ranges: [] },
  ]);
});

it('requires a date for a special day', async () => {
  await openControls();
  await pressButton(/Add a special day/);

  await pressButton('Save');

  expect(await screen.findByText('Choose at least one day.')).toBeOnTheScreen();
});

it('deletes consecutive special days together', async () => {
  const hoursOverrides = [
    { date: '2099-01-05', ranges: [] },
    { date: '2099-01-06', ranges: [] },
  ];
  await openControls({ hoursOverrides });
  await pressButton('Mon, 5 Jan 2099 – Tue, 6 Jan 2099: Closed');
  await pressButton('Delete 2 special days');

  await pressButton('Delete');

  expect(await findPatch()).toEqual({ hoursOverrides: [] });
});

it('names each conflict of an affected order', async () => {
  const problems = [
    { code: 'outside_opening_hours' },
    { code: 'item_sold_out', lineIndex: 0 },
  ];
  fakeApi.setResponse('GET /branches/:id/affected-orders', {
    data: [{ order: paidOrder, problems }],
  });
  await openControls();

  await pressButton('View');

  expect(
    await screen.findByText('Due outside the opening hours'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Unavailable: Laugenbrezel')).toBeOnTheScreen();
});

it('offers Reject on the card of an affected order that is accepted', async () => {
  fakeApi.setResponse('GET /branches/:id/affected-orders', {
    data: [{ order: acceptedOrder, problems: [{ code: 'branch_paused' }] }],
  });
  await openControls();

  await pressButton('View');

  expect(
    await screen.findByRole('button', { name: 'Reject' }),
  ).toBeOnTheScreen();
});
