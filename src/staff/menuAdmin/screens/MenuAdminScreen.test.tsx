import { screen, waitFor } from '@testing-library/react-native';
import {
  buildItem,
  components,
  menu,
} from '../../../../dev/fakeApi/fixtures/catalog';
import type { Route } from '../../../../dev/fakeApi/server';
import { openMenuAdmin } from '../../../../dev/testing/openMenuAdmin';
import { fakeApi } from '../../../../dev/testing/renderApp';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../../dev/testing/userActions';
import { i18n } from '../../../i18n';

const rollSwitch = 'Kaiserbrötchen available';

function listBodies(route: Route) {
  return fakeApi.getRequests(route).map(request => request.body);
}

it('shows a sell-out before the server answers', async () => {
  fakeApi.setResponse('PATCH /items/:id', () => new Promise(() => {}));
  await openMenuAdmin();

  await pressControl('switch', rollSwitch);

  expect(screen.getByRole('switch', { name: rollSwitch })).not.toBeChecked();
  expect(screen.getByText('Sold out today')).toBeOnTheScreen();
});

it('turns the switch back on when the change fails', async () => {
  fakeApi.setError('PATCH /items/:id', 404, 'not_found');
  await openMenuAdmin();

  await pressControl('switch', rollSwitch);

  await screen.findByText(i18n.t('errors.not_found'));
  expect(
    await screen.findByRole('switch', { name: rollSwitch, checked: true }),
  ).toBeOnTheScreen();
});

it('extends the sell-out of a component until further notice', async () => {
  fakeApi.setResponse('PATCH /components/:id', components.gouda);
  await openMenuAdmin();
  await pressControl('radio', 'Components');

  await pressControl('switch', 'Gouda available');
  await pressControl('radio', 'Until further notice');

  await waitFor(() =>
    expect(listBodies('PATCH /components/:id')[1]).toEqual({
      available: false,
      soldOutDate: null,
    }),
  );
});

it('finds an item whose umlaut is typed as two letters', async () => {
  await openMenuAdmin();
  await screen.findByText('Laugenbrezel');

  await fillField('Search items', 'broetchen');

  expect(await screen.findByText('Kaiserbrötchen')).toBeOnTheScreen();
  expect(screen.queryByText('Laugenbrezel')).toBeNull();
});

it('returns to all items from a search without results', async () => {
  await openMenuAdmin();
  await fillField('Search items', 'Kaviar');

  await pressButton('Show all');

  expect(await screen.findByText('Laugenbrezel')).toBeOnTheScreen();
});

it('renders only the visible rows of 1,200 items', async () => {
  const manyItems = Array.from({ length: 1200 }, (_, index) =>
    buildItem({ id: `item-${index}`, name: `Item ${index}`, priceCents: 100 }),
  );
  fakeApi.setResponse('GET /branches/:id/menu', {
    ...menu,
    categories: [{ ...menu.categories[0], items: manyItems }],
  });

  await openMenuAdmin();

  expect((await screen.findAllByRole('switch')).length).toBeLessThan(50);
});

it('saves the sort order after a move', async () => {
  fakeApi.setResponse('PUT /branches/:id/menu/sort');
  await openMenuAdmin();
  await pressButton('Organise the menu');
  await pressButton(/Reorder groups/);

  await pressButton('Move Belag up');

  await waitFor(() =>
    expect(listBodies('PUT /branches/:id/menu/sort')).toEqual([
      { kind: 'component_groups', ids: ['group-filling', 'group-bread'] },
    ]),
  );
});

it('moves an item to the position chosen in its sheet', async () => {
  const [first, second, third, fourth] = menu.categories[0].items;
  fakeApi.setResponse('PUT /branches/:id/menu/sort');
  await openMenuAdmin();
  await pressButton('Edit Backwaren');
  await pressButton(/Reorder items/);

  await pressButton(fourth.name);
  await pressControl('radio', `After “${first.name}”`);

  await waitFor(() =>
    expect(listBodies('PUT /branches/:id/menu/sort')).toEqual([
      { kind: 'items', ids: [first.id, fourth.id, second.id, third.id] },
    ]),
  );
});

it('warns that deleting a category deletes its items', async () => {
  await openMenuAdmin();
  await pressButton('Edit Backwaren');

  await pressButton('Delete category');

  expect(screen.getByText(/Its 4 items are deleted too/)).toBeOnTheScreen();
});

it.each([
  ['category', 'Items', 'Backwaren', /Its 4 items are deleted too/],
  ['group', 'Components', 'Belag', /Its \d components are deleted too/],
])(
  'counts the entries that another device added before deleting a %s',
  async (kind, segment, name, expected) => {
    fakeApi.setResponse('GET /branches/:id/menu', {
      ...menu,
      categories: [{ ...menu.categories[0], items: [] }],
      componentGroups: [{ ...menu.componentGroups[1], components: [] }],
    });
    await openMenuAdmin();
    await pressControl('radio', segment);
    await screen.findByLabelText(`Edit ${name}`);
    fakeApi.setResponse('GET /branches/:id/menu', menu);
    await pressButton(`Edit ${name}`);

    await pressButton(`Delete ${kind}`);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  },
);

it('hides the template of an existing category', async () => {
  fakeApi.setResponse('GET /branches/:id/menu', {
    ...menu,
    categories: [{ ...menu.categories[0], name: 'Rolls' }],
  });
  await openMenuAdmin();

  await pressButton('New category');

  await screen.findByRole('radio', { name: 'Bread' });
  expect(screen.queryByRole('radio', { name: 'Rolls' })).toBeNull();
});

it('names the group that lacks components', async () => {
  fakeApi.setResponse('GET /branches/:id/menu', {
    ...menu,
    componentGroups: [{ ...menu.componentGroups[0], components: [] }],
  });
  await openMenuAdmin();

  await pressControl('radio', 'Components');

  expect(
    await screen.findByText('“Brot” needs at least one component.'),
  ).toBeOnTheScreen();
});

it('warns when a sell-out leaves a group below its minPick', async () => {
  fakeApi.setResponse('PATCH /components/:id', () => new Promise(() => {}));
  await openMenuAdmin();
  await pressControl('radio', 'Components');

  await pressControl('switch', `${components.wheatRoll.name} available`);

  expect(screen.getByText(/too few components in “Brot”/)).toBeOnTheScreen();
});
