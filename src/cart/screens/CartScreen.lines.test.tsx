import { screen } from '@testing-library/react-native';
import { components, items } from '../../../dev/fakeApi/fixtures/catalog';
import {
  buildCartLine,
  buildQuote,
} from '../../../dev/fakeApi/fixtures/checkout';
import {
  findPayButton,
  listSentOrders,
  navigateToCart,
  openCart,
  setCheckoutResponses,
} from '../../../dev/testing/checkoutActions';
import { fakeApi, restartApp, services } from '../../../dev/testing/renderApp';
import { fillField, pressButton } from '../../../dev/testing/userActions';

const { wheatRoll, ham, gouda } = components;
const snack = buildCartLine({
  item: items.snack,
  components: [wheatRoll, ham, gouda],
  qty: 1,
});
const deletedHamQuote = buildQuote({
  problems: [
    { code: 'component_unavailable', lineIndex: 0, componentId: ham.id },
  ],
});

beforeEach(setCheckoutResponses);

describe('when a component was deleted', () => {
  beforeEach(async () => {
    fakeApi.setResponse('POST /orders/quote', deletedHamQuote);
    await openCart({ lines: [snack] });
  });

  it('flags the line', async () => {
    expect(
      await screen.findByText('Kochschinken is no longer available.'),
    ).toBeOnTheScreen();
  });

  it('disables Pay', async () => {
    await screen.findByText('Leave out');

    expect(await findPayButton({ disabled: true })).toBeOnTheScreen();
  });

  it('omits the component with one tap', async () => {
    await pressButton('Leave out');

    expect(await screen.findByText('Weizenbrötchen, Gouda')).toBeOnTheScreen();
  });

  it('keeps the line flagged after a restart without the API', async () => {
    await screen.findByText('Leave out');

    fakeApi.setReachable(false);
    await restartApp();
    await navigateToCart();

    expect(
      await screen.findByText('Kochschinken is no longer available.'),
    ).toBeOnTheScreen();
  });
});

it('counts each flagged line once in the reason above Pay', async () => {
  const problems = [
    { code: 'component_unavailable', lineIndex: 0, componentId: ham.id },
    { code: 'component_unavailable', lineIndex: 0, componentId: gouda.id },
    { code: 'item_unavailable', lineIndex: 1 },
  ];
  fakeApi.setResponse('POST /orders/quote', buildQuote({ problems }));

  await openCart({ lines: [snack, buildCartLine()] });

  expect(
    await screen.findByText('Please check the 2 marked items.'),
  ).toBeOnTheScreen();
});

it('lists the allergens of all components on the line', async () => {
  await openCart({ lines: [snack] });

  expect(await screen.findByText(/^Contains: wheat, milk/i)).toBeOnTheScreen();
});

it('names the additives in the line’s sheet', async () => {
  await openCart({ lines: [snack] });

  await pressButton(/Dein Snack €/);

  expect(await screen.findByText(/nitrite/)).toBeOnTheScreen();
});

it('marks a line that contains a filtered allergen', async () => {
  await openCart({ lines: [snack], settings: { allergenFilter: ['milk'] } });

  expect(
    await screen.findByText('In your allergen filter: Milk'),
  ).toBeOnTheScreen();
});

it('sends a trimmed note with its line', async () => {
  await openCart();

  await pressButton(/Laugenbrezel €/);
  await fillField('Note for the shop', ' well done ');
  await pressButton('Save');
  await screen.findByText('“well done”');
  await pressButton('Order and pay');

  await screen.findByTestId('payment-web-view');
  expect(listSentOrders()[0].lines).toMatchObject([{ note: 'well done' }]);
});

it('asks before it discards a typed note', async () => {
  await openCart();
  await pressButton(/Laugenbrezel €/);
  await fillField('Note for the shop', 'well done');

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('offers no stepper while offline', async () => {
  await openCart();

  services.setConnected(false);

  await screen.findByText('You need a connection to order.');
  expect(screen.queryByLabelText('Laugenbrezel: one more')).toBeNull();
});
