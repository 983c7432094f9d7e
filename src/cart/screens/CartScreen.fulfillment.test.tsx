import { screen } from '@testing-library/react-native';
import { branch } from '../../../dev/fakeApi/fixtures/catalog';
import {
  buildQuote,
  buildSlotList,
} from '../../../dev/fakeApi/fixtures/checkout';
import {
  findPayButton,
  listSentOrders,
  openCart,
  setCheckoutResponses,
} from '../../../dev/testing/checkoutActions';
import { fakeApi } from '../../../dev/testing/renderApp';
import { pressButton, pressControl } from '../../../dev/testing/userActions';

/** Answers with `asapQuote` until the cart has a due time. */
function rejectAsap(asapQuote) {
  fakeApi.setResponse('POST /orders/quote', ({ body }) =>
    buildQuote({ asapAt: undefined, ...(body.dueAt ? {} : asapQuote) }),
  );
}

async function openSlotSheet(slotList) {
  fakeApi.setResponse('GET /branches/:id/slots', slotList);
  await openCart();
  await pressControl('radio', /Later/);
}

async function submitOrder() {
  await pressButton('Order and pay');
  await screen.findByTestId('payment-web-view');
  return listSentOrders()[0];
}

beforeEach(setCheckoutResponses);

it('orders 07:00 as 05:00Z on the day the clocks change', async () => {
  await openSlotSheet(
    buildSlotList('2027-03-28', [{ dueAt: '2027-03-28T05:00:00Z' }]),
  );

  await pressControl('radio', '07:00');
  await pressButton(/^Confirm .*07:00$/);

  expect(await submitOrder()).toMatchObject({ dueAt: '2027-03-28T05:00:00Z' });
});

it.each([
  ['2027-01-08T23:45:00Z', 'about 00:45'],
  ['2027-01-12T05:55:00Z', 'about 06:55'],
])('shows the ASAP time %s in Berlin time', async (asapAt, expected) => {
  fakeApi.setResponse('POST /orders/quote', buildQuote({ asapAt }));

  await openCart();

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('sends no due time for ASAP', async () => {
  await openCart();

  expect(await submitOrder()).not.toHaveProperty('dueAt');
});

describe('the due time above Pay', () => {
  function findDueTimeButton() {
    return screen.findByRole('button', { name: 'Change pickup time' });
  }

  it('shows the estimate for ASAP', async () => {
    await openCart();
    await findPayButton({ disabled: false });

    expect(await findDueTimeButton()).toHaveTextContent(/, about 07:30/);
  });

  it('changes to the slot that is chosen from it', async () => {
    fakeApi.setResponse(
      'GET /branches/:id/slots',
      buildSlotList('2036-07-06', [{ dueAt: '2036-07-06T06:00:00Z' }]),
    );
    await openCart();

    await pressButton('Change pickup time');
    await pressControl('radio', '08:00');
    await pressButton(/^Confirm /);

    expect(await findDueTimeButton()).toHaveTextContent(
      /^Sun, 6 Jul 2036, 08:00/,
    );
  });

  it('is disabled while the order is being submitted', async () => {
    fakeApi.setResponse('POST /orders', () => new Promise(() => {}));
    await openCart();

    await pressButton('Order and pay');

    expect(await findDueTimeButton()).toBeDisabled();
  });
});

describe('when ASAP lies after closing time', () => {
  const openingAt = '2027-01-13T05:00:00Z';

  beforeEach(async () => {
    rejectAsap({
      problems: [{ code: 'outside_opening_hours' }],
      nextOpeningAt: openingAt,
      nextFreeSlotAt: openingAt,
    });
    await openCart();
    await screen.findByText('Not right now');
  });

  it('names the next opening', () => {
    expect(
      screen.getByText(/^The shop opens again .*06:00\.$/),
    ).toBeOnTheScreen();
  });

  it('disables Pay', () => {
    expect(
      screen.getByRole('button', { name: 'Order and pay' }),
    ).toBeDisabled();
  });

  it('does not show ASAP as selected', () => {
    expect(screen.getByRole('radio', { name: /ASAP/ })).not.toBeChecked();
  });

  it('offers the slots on a tap on ASAP', async () => {
    fakeApi.setResponse(
      'GET /branches/:id/slots',
      buildSlotList('2027-01-13', [{ dueAt: openingAt }]),
    );

    await pressControl('radio', /ASAP/);

    expect(await screen.findByLabelText('06:00')).toBeOnTheScreen();
  });
});

it('takes the first slot after the lunch break with one tap', async () => {
  const reopeningAt = '2027-01-12T14:00:00Z';
  rejectAsap({
    problems: [{ code: 'branch_closed' }],
    nextOpeningAt: reopeningAt,
    nextFreeSlotAt: reopeningAt,
  });
  await openCart();

  await pressButton('Select');

  expect(await submitOrder()).toMatchObject({ dueAt: reopeningAt });
});

it('names both opening ranges of a day with a lunch break', async () => {
  await openSlotSheet(
    buildSlotList(
      '2027-01-12',
      [{ dueAt: '2027-01-12T14:00:00Z' }],
      [
        ['08:00', '13:00'],
        ['15:00', '18:00'],
      ],
    ),
  );

  expect(
    await screen.findByText(
      'Open on Tuesday from 08:00 to 13:00 and from 15:00 to 18:00',
    ),
  ).toBeOnTheScreen();
});

it('hides the empty state of a closed date while the next date is loading', async () => {
  await openSlotSheet({
    ...buildSlotList('2027-01-10', []),
    days: [
      { date: '2027-01-10', isOpen: false },
      { date: '2027-01-11', isOpen: true },
    ],
  });
  await screen.findByText(/^There are no times on this day/);
  fakeApi.setResponse('GET /branches/:id/slots', () => new Promise(() => {}));

  await pressControl('radio', /^Tomorrow/);

  expect(screen.queryByText(/^There are no times on this day/)).toBeNull();
});

it('explains on a tap why a slot is too soon', async () => {
  await openSlotSheet(
    buildSlotList('2027-01-12', [
      { dueAt: '2027-01-12T05:45:00Z', reason: 'pickup_too_soon' },
    ]),
  );

  await pressControl('radio', '06:45, too soon');

  expect(
    await screen.findByText(/can’t have it ready that soon/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose a time' })).toBeDisabled();
});

it('orders for Sunday what is sold out on Saturday', async () => {
  const sundayAt = '2027-01-10T06:00:00Z';
  rejectAsap({
    problems: [{ code: 'item_sold_out', lineIndex: 0 }],
    nextFreeSlotAt: sundayAt,
  });
  await openCart();

  await pressButton('Select');

  expect(await submitOrder()).toMatchObject({ dueAt: sundayAt });
});

it('preselects the address that the branch serves', async () => {
  fakeApi.setResponse('GET /branches/:id', {
    ...branch,
    offersDelivery: true,
    deliveryPostcodes: ['40213'],
  });
  const address = {
    street: 'Uferweg 18',
    city: 'Düsseldorf',
    phone: '0211 123456',
  };
  fakeApi.setResponse('GET /addresses', {
    data: [
      { ...address, id: 'unserved', postcode: '40597' },
      { ...address, id: 'served', postcode: '40213' },
    ],
  });
  await openCart();

  await pressControl('radio', 'Delivery');
  await screen.findByText('40213 Düsseldorf');

  expect(await submitOrder()).toMatchObject({
    mode: 'delivery',
    addressId: 'served',
  });
});
