import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { keepAwakeService } from './keepAwakeService';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('keeps the screen on when enabled', async () => {
  await keepAwakeService.setEnabled(true);

  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});

it('restores the screen timeout when disabled', async () => {
  await keepAwakeService.setEnabled(false);

  expect(deactivateKeepAwake).toHaveBeenCalled();
});

it('resolves when disabled after the activity is destroyed', async () => {
  jest
    .mocked(deactivateKeepAwake)
    .mockRejectedValueOnce(new Error('Missing activity'));

  await expect(keepAwakeService.setEnabled(false)).resolves.toBeUndefined();
});
