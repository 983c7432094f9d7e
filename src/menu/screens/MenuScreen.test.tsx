import { act, screen, userEvent } from '@testing-library/react-native';
import {
  branch,
  items,
  menu,
  shop,
} from '../../../dev/fakeApi/fixtures/catalog';
import { buildCartLine } from '../../../dev/fakeApi/fixtures/checkout';
import { fakeApi, restartApp, services } from '../../../dev/testing/renderApp';
import {
  openMenu,
  expectCartLines,
  pullToRefresh,
} from '../../../dev/testing/shoppingActions';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../dev/testing/userActions';
import { toBerlinDate } from '../../i18n/berlinTime';

function setMenuItems(...menuItems) {
  fakeApi.setResponse('GET /branches/:id/menu', {
    ...menu,
    categories: [{ ...menu.categories[0], items: menuItems }],
  });
}

async function addLoafWithNote() {
  await pressButton('Roggenmischbrot');
  await fillField('Note for the shop', ' sliced ');
  await pressButton('Add · €4.20');
}

it('sums the added items in the cart bar', async () => {
  await openMenu();

  await pressButton('Add Kaiserbrötchen');
  await pressButton('Kaiserbrötchen: one more');
  await pressButton('Add Roggenmischbrot');

  expect(screen.getByText('€5.30')).toBeOnTheScreen();
});

it('hides the cart bar when the last unit is removed', async () => {
  await openMenu();
  await pressButton('Add Kaiserbrötchen');

  await pressButton('Kaiserbrötchen: one less');

  expect(screen.queryByText('Cart')).toBeNull();
});

it('adds an item with its trimmed note', async () => {
  await openMenu();

  await addLoafWithNote();

  await expectCartLines([{ item: items.loaf, note: 'sliced', qty: 1 }]);
});

describe('when the item sheet is closed with a note', () => {
  beforeEach(async () => {
    await openMenu();
    await pressButton(/^Roggenmischbrot/);
    await fillField('Note for the shop', 'sliced');
    await pressButton('Close');
  });

  it('keeps the note on request', async () => {
    await pressButton('Keep editing');
    await pressButton('Add · €4.20');

    await expectCartLines([{ note: 'sliced' }]);
  });

  it('opens without the note after it was discarded', async () => {
    await pressButton('Discard');
    await pressButton(/^Roggenmischbrot/);
    await pressButton('Add · €4.20');

    await expectCartLines([{ note: '' }]);
  });
});

it('removes a unit without a note first', async () => {
  await openMenu();
  await pressButton('Add Roggenmischbrot');
  await addLoafWithNote();

  await pressButton('Roggenmischbrot: one less');

  await expectCartLines([{ note: 'sliced' }]);
});

it('shows the price per kilogram', async () => {
  await openMenu();

  expect(await screen.findByText('750 g · €5.60/kg')).toBeOnTheScreen();
});

it('names the country of origin in the item sheet', async () => {
  setMenuItems({ ...items.loaf, countryOfOrigin: 'Deutschland' });
  await openMenu();

  await pressButton('Roggenmischbrot');

  expect(await screen.findByText('Origin: Deutschland')).toBeOnTheScreen();
});

it('updates an open item sheet when the menu changes', async () => {
  await openMenu();
  await pressButton('Roggenmischbrot');
  setMenuItems({ ...items.loaf, priceCents: 450 });

  await pullToRefresh();

  expect(await screen.findByText('Add · €4.50')).toBeOnTheScreen();
});

it('marks a deleted item as unavailable in its open sheet', async () => {
  await openMenu();
  await pressButton('Roggenmischbrot');
  setMenuItems(items.roll);

  await pullToRefresh();

  expect(await screen.findByText('Currently unavailable')).toBeOnTheScreen();
});

it('offers no Add button for an unavailable item', async () => {
  setMenuItems({ ...items.roll, available: false });

  await openMenu();

  await screen.findByText('Currently unavailable');
  expect(screen.queryByLabelText('Add Kaiserbrötchen')).toBeNull();
});

it('offers an item that is sold out today for another day', async () => {
  setMenuItems({ ...items.roll, soldOutDate: toBerlinDate(Date.now()) });

  await openMenu();

  await screen.findByText('Sold out today Available on other days');
  expect(screen.getByLabelText('Add Kaiserbrötchen')).toBeEnabled();
});

it('ignores a soldOutDate in the past', async () => {
  setMenuItems({ ...items.roll, soldOutDate: '2020-01-01' });

  await openMenu();

  await screen.findByText('Kaiserbrötchen');
  expect(screen.queryByText('Sold out today')).toBeNull();
});

it('disables adding while offline', async () => {
  await openMenu();
  await screen.findByText('Kaiserbrötchen');

  act(() => services.setConnected(false));

  await screen.findByText(/You are offline/);
  expect(screen.getByLabelText('Add Kaiserbrötchen')).toBeDisabled();
});

it('counts the items that the stored filter hides', async () => {
  await openMenu({ settings: { allergenFilter: ['wheat'] } });

  expect(
    await screen.findByText('Your filter hides 2 items.'),
  ).toBeOnTheScreen();
});

it('offers to change a filter that hides every item', async () => {
  await openMenu({ settings: { allergenFilter: ['wheat', 'rye'] } });

  await pressButton('Change filter');
  await pressButton('Reset');

  expect(await screen.findByText('Show 3 items')).toBeOnTheScreen();
});

it('names the filter when it hides every search result', async () => {
  await openMenu({ settings: { allergenFilter: ['rye'] } });
  await pressButton('Search the menu');

  await userEvent.paste(await screen.findByRole('searchbox'), 'Roggen');

  expect(await screen.findByText('Change filter')).toBeOnTheScreen();
});

it('explains an empty menu', async () => {
  setMenuItems();

  await openMenu();

  expect(
    await screen.findByText('This shop has not listed any items yet.'),
  ).toBeOnTheScreen();
});

it('shows no empty state for a menu that has only the snack', async () => {
  setMenuItems(items.snack);

  await openMenu();

  await screen.findByText('Build your snack');
  expect(
    screen.queryByText('This shop has not listed any items yet.'),
  ).toBeNull();
});

it('offers no snack while a required group has no available component', async () => {
  const [bread, filling] = menu.componentGroups;
  fakeApi.setResponse('GET /branches/:id/menu', {
    ...menu,
    componentGroups: [{ ...bread, components: [] }, filling],
  });

  await openMenu();

  expect(await screen.findByText('Currently unavailable')).toBeOnTheScreen();
});

it('shows an error for a branch that no longer exists', async () => {
  fakeApi.setError('GET /branches/:id', 404, 'not_found');

  await openMenu();

  await screen.findByText('That didn’t work');
  expect(screen.queryByText(branch.name)).toBeNull();
});

it('says that a deactivated branch takes no orders', async () => {
  fakeApi.setError('GET /branches/:id', 422, 'branch_inactive');

  await openMenu();

  expect(
    await screen.findByText('This shop is not taking orders at the moment.'),
  ).toBeOnTheScreen();
});

it('does not show the opening status of an earlier visit while the branch loads', async () => {
  fakeApi.setResponse('GET /branches/:id', { ...branch, isOpen: false });
  await openMenu();
  await screen.findByText('Closed');
  fakeApi.setResponse('GET /branches/:id', () => new Promise(() => {}));
  await restartApp();

  await pressButton(branch.name);

  await screen.findByText('Kaiserbrötchen');
  expect(screen.queryByText('Closed')).toBeNull();
});

it('starts at the first category when the cart opens another branch’s menu', async () => {
  const cartBranch = { ...branch, id: 'branch-2', name: 'Eichenhof' };
  const [category] = menu.categories;
  fakeApi.setResponse('GET /branches', { data: [branch, cartBranch] });
  fakeApi.setResponse('GET /branches/:id/menu', {
    ...menu,
    categories: [
      { ...category, items: [items.roll] },
      { ...category, id: 'category-2', name: 'Brot', items: [items.loaf] },
    ],
  });
  fakeApi.setResponse('POST /orders/quote', () => new Promise(() => {}));
  await openMenu({ cart: { branch: cartBranch, lines: [buildCartLine()] } });
  await pressControl('radio', 'Brot');
  await pressButton(/^Cart/);

  await pressButton('Add more items');

  expect(
    await screen.findByRole('radio', { name: category.name }),
  ).toBeChecked();
});

it('names the seller in the branch sheet', async () => {
  await openMenu();

  await pressButton('About this shop');

  expect(await screen.findByText(shop.legalName)).toBeOnTheScreen();
});
