import { render, screen } from '@testing-library/react-native';
import { pressButton } from '../../dev/testing/userActions';
import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

const renderError = new Error('render failed');
const onError = jest.fn();
let shouldThrow;

function Child() {
  if (shouldThrow) {
    throw renderError;
  }
  return <Text>Content</Text>;
}

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  shouldThrow = true;
  render(
    <ErrorBoundary onError={onError}>
      <Child />
    </ErrorBoundary>,
  );
});

it('reports a render error', () => {
  expect(onError).toHaveBeenCalledWith(renderError);
});

it('mounts its children again on restart', async () => {
  shouldThrow = false;

  await pressButton('App neu starten');

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
