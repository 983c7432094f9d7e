import { screen } from '@testing-library/react-native';
import { items } from '../../../../dev/fakeApi/fixtures/catalog';
import { openMenuAdmin } from '../../../../dev/testing/openMenuAdmin';
import { fakeApi, services } from '../../../../dev/testing/renderApp';
import { fillField, pressButton } from '../../../../dev/testing/userActions';
import { i18n } from '../../../i18n';

beforeEach(() => {
  fakeApi.setResponse('POST /items', items.roll);
  fakeApi.setResponse('PATCH /items/:id', items.roll);
});

async function openItemForm() {
  await openMenuAdmin();
  await pressButton(/Kaiserbrötchen/);
}

it('saves a price typed with a comma and a euro sign', async () => {
  await openItemForm();

  await fillField('Price', ' 1,15 € ');
  await pressButton('Save');

  await screen.findByText('Saved');
  expect(fakeApi.getRequests('PATCH /items/:id')).toMatchObject([
    { body: { priceCents: 115 } },
  ]);
});

it('sends only the fields that were edited', async () => {
  await openItemForm();

  await fillField('Name', 'Kaisersemmel');
  await pressButton('Save');

  await screen.findByText('Saved');
  expect(fakeApi.getRequests('PATCH /items/:id')[0].body).toEqual({
    name: 'Kaisersemmel',
  });
});

it('preselects the only category', async () => {
  await openMenuAdmin();

  await pressButton('New item');

  expect(
    await screen.findByRole('button', { name: 'Category: Backwaren' }),
  ).toBeOnTheScreen();
});

it('rejects a new item without food information', async () => {
  await openMenuAdmin();
  await pressButton('New item');
  await fillField('Name', 'Mohnzopf');
  await fillField('Price', '2');

  await pressButton('Save');

  expect(
    await screen.findByText('Choose the allergens or tick “None”.'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('Choose the additives or tick “None”.'),
  ).toBeOnTheScreen();
  expect(fakeApi.getRequests('POST /items')).toEqual([]);
});

it('rejects a photo above 15 MB without uploading it', async () => {
  fakeApi.setResponse('POST /images');
  jest
    .mocked(services.imagePicker.pickImage)
    .mockResolvedValue({ file: new Blob(), byteCount: 15 * 1024 * 1024 + 1 });
  await openItemForm();

  await pressButton('Upload photo');

  expect(
    await screen.findByText(i18n.t('errors.image_too_large')),
  ).toBeOnTheScreen();
  expect(fakeApi.getRequests('POST /images')).toEqual([]);
});

it('names the supported formats when the picker rejects a file', async () => {
  jest
    .mocked(services.imagePicker.pickImage)
    .mockRejectedValue(new Error('Picked image has mimeType image/gif'));
  await openItemForm();

  await pressButton('Upload photo');

  expect(await screen.findByText(/JPEG, PNG or WebP/)).toBeOnTheScreen();
});
