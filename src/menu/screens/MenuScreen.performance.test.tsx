import { cleanupAsync, fireEvent, screen } from '@testing-library/react-native';
import { branch, buildItem, menu } from '../../../dev/fakeApi/fixtures/catalog';
import { fakeApi, restartApp, services } from '../../../dev/testing/renderApp';
import { openMenu } from '../../../dev/testing/shoppingActions';
import { pressButton } from '../../../dev/testing/userActions';

const largeMenu = {
  ...menu,
  categories: [
    {
      ...menu.categories[0],
      items: Array.from({ length: 1200 }, (_, index) =>
        buildItem({
          id: `item-${index}`,
          name: `Item ${index}`,
          priceCents: 100,
        }),
      ),
    },
  ],
};

const renderSpies = {
  MenuList: jest.spyOn(require('../components/MenuList'), 'MenuList'),
  ItemRow: jest.spyOn(require('../components/ItemRow'), 'ItemRow'),
  AddButton: jest.spyOn(require('../components/AddButton'), 'AddButton'),
  CartBar: jest.spyOn(require('../components/CartBar'), 'CartBar'),
};

function countRenders(action) {
  Object.values(renderSpies).forEach(spy => spy.mockClear());
  action();
  return Object.fromEntries(
    Object.entries(renderSpies).map(([name, spy]) => [
      name,
      spy.mock.calls.length,
    ]),
  );
}

/** Opens the menu after a restart, while the server leaves every request unanswered. */
async function openCachedMenu() {
  fakeApi.setResponse('GET /branches/:id/menu', largeMenu);
  await openMenu();
  await screen.findByText('Item 0');
  for (const path of [
    '/config',
    '/towns',
    '/branches',
    '/branches/:id',
    '/branches/:id/menu',
  ]) {
    fakeApi.setResponse(`GET ${path}`, () => new Promise(() => {}));
  }
  await restartApp();
  await pressButton(branch.name);
}

it('draws a cached menu before any response', async () => {
  await openCachedMenu();

  expect(screen.getByText('Item 0')).toBeOnTheScreen();
});

it('mounts fewer than 30 rows of 1,200', async () => {
  await openCachedMenu();

  expect(screen.getAllByText(/^Item \d+$/).length).toBeLessThan(30);
});

it('opens without refetching the town’s branches', async () => {
  await openMenu();

  await screen.findByText('Kaiserbrötchen');
  expect(fakeApi.getRequests('GET /branches')).toHaveLength(1);
});

it('adds an item without waiting for a response', async () => {
  await openCachedMenu();

  fireEvent.press(screen.getByLabelText('Add Item 1'));

  expect(screen.getByLabelText('Cart, 1 item')).toBeOnTheScreen();
});

it('renders only the Add button of one row and the cart bar when an item is added', async () => {
  await openCachedMenu();

  const renderCounts = countRenders(() =>
    fireEvent.press(screen.getByLabelText('Add Item 1')),
  );

  expect(renderCounts).toEqual({
    MenuList: 0,
    ItemRow: 0,
    AddButton: 1,
    CartBar: 1,
  });
});

it('does not rewrite the cached menus when an item is added', async () => {
  await openCachedMenu();
  const setItem = jest.spyOn(services.persistentStorage, 'setItem');

  await pressButton('Add Item 1');
  // Unmounting flushes every pending write.
  await cleanupAsync();

  const writtenKeys = setItem.mock.calls.map(([key]) => key);
  expect(writtenKeys).toContain('persist:cart');
  expect(writtenKeys).not.toContain('persist:menuCache');
});
