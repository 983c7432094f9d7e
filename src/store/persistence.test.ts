import { screen } from '@testing-library/react-native';
import { sessionToken } from '../../dev/fakeApi/fixtures/account';
import persistedState from '../../dev/testing/persistedStateVersion1.json';
import { fakeApi, renderApp, services } from '../../dev/testing/renderApp';
import { pressButton } from '../../dev/testing/userActions';

async function expectTexts(...texts) {
  for (const text of texts) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
}

// Installed apps hold this state. If the test fails, add a migration and leave the fixture unchanged.
it('opens everything that version 1 stored, without the API', async () => {
  fakeApi.setReachable(false);
  await services.tokenStorage.writeToken(sessionToken);

  await renderApp({ persistedState });

  await expectTexts('Düsseldorf', /^Last online: .*5 Jan.*06:40$/);
  expect(services.crashReports.setEnabled).toHaveBeenLastCalledWith(true);

  await pressButton('Orders');
  await expectTexts('Pickup code K7M4XP');

  await pressButton('Bonus');
  await expectTexts('50', 'R8T3NQ', 'Becher Kaffee');

  await pressButton('Profile');
  await expectTexts('Testkundin', 'kundin@example.test');
  await pressButton(/addresses/i);
  await expectTexts('Uferweg 18');
  await pressButton('Back');

  await pressButton('Shops');
  await pressButton(/Marktgasse 12/);
  await expectTexts('Laugenbrezel');

  await pressButton('Cart, 2 items');
  await expectTexts(
    '2 × Dein Snack',
    'Weizenbrötchen, Gouda',
    '“halbiert”',
    'In your allergen filter: Milk',
    'New price: €2.70, was €2.50',
    '€5.69',
    'We are still checking your last payment.',
  );
});
