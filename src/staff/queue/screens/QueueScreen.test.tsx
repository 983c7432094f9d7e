import { fireEvent, screen } from '@testing-library/react-native';
import { buildOrderLine } from '../../../../dev/fakeApi/fixtures/orders';
import {
  acceptedOrder,
  otherPaidOrder,
  paidOrder,
} from '../../../../dev/fakeApi/fixtures/queue';
import {
  fakeApi,
  renderApp,
  services,
} from '../../../../dev/testing/renderApp';
import {
  buildStaffProfile,
  getOrderCard,
  pressCardButton,
  renderCounter,
  setOrderResponse,
  setQueue,
} from '../../../../dev/testing/renderCounter';
import { pressButton, pressControl } from '../../../../dev/testing/userActions';
import { errors } from '../../../i18n/en/errors';
import * as headerModule from '../components/OrderCardHeader';

const acceptRoute = 'POST /orders/:id/accept';

it('says that each snack of a line has all its components', async () => {
  const components = [
    { componentId: 'roll', name: 'Laugenbrötchen', priceCents: 80 },
    { componentId: 'butter', name: 'Butter', priceCents: 40 },
  ];

  await renderCounter([
    { ...paidOrder, lines: [buildOrderLine({ qty: 2, components })] },
  ]);

  expect(
    screen.getByText('each with Laugenbrötchen, Butter'),
  ).toBeOnTheScreen();
});

it('shows the due time in Berlin time', async () => {
  await renderCounter([paidOrder]);

  expect(screen.getByText('07:30')).toBeOnTheScreen();
});

it('shows the address and phone number of a delivery', async () => {
  const addressSnapshot = {
    street: 'Uferweg 3',
    postcode: '40213',
    city: 'Düsseldorf',
    phone: '0211 555123',
  };

  await renderCounter([{ ...paidOrder, mode: 'delivery', addressSnapshot }]);

  expect(screen.getByText('Uferweg 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Call 0211 555123')).toBeOnTheScreen();
});

it('flags an overdue order', async () => {
  await renderCounter([{ ...paidOrder, isOverdue: true }]);

  expect(screen.getByText('Overdue by more than an hour')).toBeOnTheScreen();
});

it('shows no button on an order without allowed actions', async () => {
  await renderCounter([
    { ...paidOrder, isRefundPending: true, allowedActions: [] },
  ]);

  expect(getOrderCard(14).queryAllByRole('button')).toHaveLength(0);
});

it('lists a later order only under Later', async () => {
  await renderCounter([{ ...acceptedOrder, dueAt: '2099-01-01T08:00:00Z' }]);
  expect(screen.getByText('Nothing open today')).toBeOnTheScreen();

  await pressControl('radio', 'Later · 1');

  expect(await screen.findByText('No. 14')).toBeOnTheScreen();
});

it('leads from an empty day to the new order of a later day', async () => {
  await renderCounter([{ ...paidOrder, dueAt: '2099-01-01T08:00:00Z' }]);

  await pressButton('View new orders');

  expect(await screen.findByText('No. 14')).toBeOnTheScreen();
});

it('loads the queue on a retry after a failure', async () => {
  fakeApi.setError('GET /branches/:id/queue', 500, 'internal_error');
  await renderApp({ profile: buildStaffProfile() });
  await screen.findByText('That didn’t work');
  setQueue([paidOrder]);

  await pressButton('Try again');

  expect(await screen.findByText('No. 14')).toBeOnTheScreen();
});

it('marks the button as busy before the response arrives', async () => {
  fakeApi.setResponse(acceptRoute, () => new Promise(() => {}));
  await renderCounter([paidOrder]);

  await pressButton('Accept');

  expect(screen.getByRole('button', { name: 'Accept' })).toBeBusy();
});

it('names the cause when a step is refused', async () => {
  fakeApi.setError(acceptRoute, 409, 'refund_pending');
  await renderCounter([paidOrder]);

  await pressButton('Accept');

  expect(await screen.findByText(errors.refund_pending)).toBeOnTheScreen();
});

it('takes one step when a double tap reaches two cards', async () => {
  fakeApi.setResponse(acceptRoute, () => new Promise(() => {}));
  await renderCounter([paidOrder, otherPaidOrder]);
  const buttons = screen.getAllByRole('button', { name: 'Accept' });

  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  buttons.forEach(button => fireEvent.press(button));
  clock.mockRestore();

  expect(screen.getAllByRole('button', { busy: true })).toHaveLength(1);
});

describe('rendering', () => {
  let renderHeader;

  const getRenderedOrderIds = () =>
    new Set(renderHeader.mock.calls.map(([{ order }]) => order.id));

  beforeEach(async () => {
    renderHeader = jest.spyOn(headerModule, 'OrderCardHeader');
    await renderCounter([paidOrder, otherPaidOrder]);
    renderHeader.mockClear();
  });

  afterEach(() => renderHeader.mockRestore());

  it('renders only the card whose button was tapped', async () => {
    setOrderResponse(acceptRoute, acceptedOrder, [
      acceptedOrder,
      otherPaidOrder,
    ]);

    await pressCardButton(14, 'Accept');

    await screen.findByText('Ready');
    expect(getRenderedOrderIds()).toEqual(new Set([paidOrder.id]));
  });

  it('renders no other card when an order leaves the queue', async () => {
    setQueue([otherPaidOrder]);

    services.push.emitEvent({
      type: 'queue_changed',
      branchId: paidOrder.branchId,
    });

    await screen.findByLabelText('Today · 1');
    expect(getRenderedOrderIds()).toEqual(new Set());
  });
});
