import { showToast } from '../components/Toast';
import { i18n } from '../i18n';
import type { AppThunk } from '../store/createStore';
import {
  lineReplaced,
  selectCartLines,
  type NewCartLine,
} from '../store/slices/cartSlice';
import { findExceededLimit } from './cartLimits';

/** Returns false and shows a toast when `line` would merge into an equal line past a limit. */
export function replaceCartLine(
  key: string,
  line: NewCartLine,
): AppThunk<boolean> {
  return (dispatch, getState) => {
    const otherLines = selectCartLines(getState()).filter(
      candidate => candidate.key !== key,
    );
    const exceededLimit = findExceededLimit([...otherLines, line]);
    if (exceededLimit) {
      showToast(i18n.t(`cart.errors.${exceededLimit}`), 'danger');
      return false;
    }
    dispatch(lineReplaced({ key, line }));
    return true;
  };
}
