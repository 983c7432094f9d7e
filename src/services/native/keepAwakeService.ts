import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwakeService } from '../types';

async function setEnabled(isEnabled: boolean): Promise<void> {
  if (isEnabled) {
    await activateKeepAwakeAsync();
    return;
  }
  try {
    await deactivateKeepAwake();
  } catch {
    // Android rejects the call after the activity is destroyed, and its window flag with it.
  }
}

export const keepAwakeService: KeepAwakeService = { setEnabled };
