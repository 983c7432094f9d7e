import type { RootState } from '../../store/createStore';
import {
  selectIsOffline,
  selectPushStatus,
} from '../../store/slices/connectivitySlice';

/** A socket notices a lost network only after its idle timeout, so being offline overrides it. */
export function selectConnectionStatus(
  state: RootState,
): ReturnType<typeof selectPushStatus> {
  return selectIsOffline(state) ? 'disconnected' : selectPushStatus(state);
}
