import { NavigationContext } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { LiveText } from './LiveText';

const announce = jest.mocked(
  AccessibilityInfo.announceForAccessibilityWithOptions,
);

function CoveredScreen({ children }) {
  return (
    <NavigationContext value={{ isFocused: () => false }}>
      {children}
    </NavigationContext>
  );
}

beforeEach(() => announce.mockClear());

it('does not announce its initial text', () => {
  render(<LiveText>Paid</LiveText>);

  expect(announce).not.toHaveBeenCalled();
});

it('announces a changed text', () => {
  render(<LiveText>Paid</LiveText>);

  screen.rerender(<LiveText>Ready</LiveText>);

  expect(announce).toHaveBeenCalledWith('Ready', { queue: true });
});

it('does not announce a change on a covered screen', () => {
  render(<LiveText>Paid</LiveText>, { wrapper: CoveredScreen });

  screen.rerender(<LiveText>Ready</LiveText>);

  expect(announce).not.toHaveBeenCalled();
});
