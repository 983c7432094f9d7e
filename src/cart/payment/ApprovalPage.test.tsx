import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { approval } from '../../../dev/fakeApi/fixtures/checkout';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { i18n } from '../../i18n';
import { ServicesContext } from '../../services/ServicesContext';
import { ApprovalPage } from './ApprovalPage';

function advanceSeconds(seconds) {
  act(() => jest.advanceTimersByTime(seconds * 1000));
}

beforeAll(() => i18n.changeLanguage('en'));
beforeEach(() => {
  jest.useFakeTimers();
  render(
    <ServicesContext value={createFakeServices('')}>
      <ApprovalPage
        orderId="order-1"
        url={approval.approvalUrl}
        onNavigate={() => true}
      />
    </ServicesContext>,
  );
});
afterEach(() => jest.useRealTimers());

it('offers a retry when the page has not loaded after 15 seconds', () => {
  advanceSeconds(15);

  expect(screen.getByText('Try again')).toBeOnTheScreen();
});

it('applies the timeout to a retry', () => {
  advanceSeconds(15);
  fireEvent.press(screen.getByText('Try again'));

  advanceSeconds(15);

  expect(screen.getByText('Try again')).toBeOnTheScreen();
});

it('keeps a page that loaded in time', () => {
  advanceSeconds(14);
  fireEvent(screen.getByTestId('payment-web-view'), 'load');

  advanceSeconds(60);

  expect(screen.getByTestId('payment-web-view')).toBeOnTheScreen();
});
