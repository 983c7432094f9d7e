import { fireEvent, render, screen } from '@testing-library/react-native';
import '../i18n';
import { ConfirmDialog } from './ConfirmDialog';

function pressBack(props) {
  render(
    <ConfirmDialog
      isOpen
      icon="copy-outline"
      title="Copy the menu?"
      message="The branch gets all items."
      confirmLabel="Copy"
      onConfirm={jest.fn()}
      {...props}
    />,
  );
  fireEvent(screen.getByText('Copy the menu?'), 'requestClose');
}

it('cancels on the Android back button', () => {
  const onCancel = jest.fn();

  pressBack({ onCancel });

  expect(onCancel).toHaveBeenCalled();
});

it('ignores the Android back button while it is busy', () => {
  const onCancel = jest.fn();

  pressBack({ onCancel, isBusy: true });

  expect(onCancel).not.toHaveBeenCalled();
});
