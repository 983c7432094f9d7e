import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { showToast } from '../components/Toast';
import { useDisclosure } from '../components/useDisclosure';
import { i18n } from '../i18n';
import type { RootState } from '../store/createStore';
import {
  linesAdded,
  selectCartBranch,
  selectCartLines,
  type CartBranch,
  type NewCartLine,
} from '../store/slices/cartSlice';
import { selectIsOffline } from '../store/slices/connectivitySlice';
import { findExceededLimit } from './cartLimits';

/** Calls `onAdded` once the lines are in the cart. */
type AddToCart = (
  branch: CartBranch,
  lines: NewCartLine[],
  onAdded?: () => void,
) => void;

interface AddToCartController {
  /** Keeps its identity, and shows a toast when offline or past a limit. */
  addToCart: AddToCart;
  /** Asks before another branch's cart is discarded. Render it once in the screen. */
  otherBranchDialog: ReactElement;
}

interface BranchChange {
  previousName: string;
  nextName: string;
  addLines: () => void;
}

/** Reads the store on demand, so a cart change does not render the caller. */
export function useAddToCart(): AddToCartController {
  const { t } = useTranslation();
  const store = useStore<RootState>();
  const { isOpen, value: change, open, close } = useDisclosure<BranchChange>();

  const addToCart = useCallback<AddToCart>(
    (branch, lines, onAdded) => {
      const state = store.getState();
      const cartBranch = selectCartBranch(state) ?? branch;
      const isSameBranch = cartBranch.id === branch.id;
      const keptLines = isSameBranch ? selectCartLines(state) : [];
      const errorKey = selectIsOffline(state)
        ? 'offline'
        : findExceededLimit([...keptLines, ...lines]);

      function addLines(): void {
        store.dispatch(linesAdded({ branch, lines }));
        onAdded?.();
      }

      if (errorKey) {
        showToast(i18n.t(`cart.errors.${errorKey}`), 'danger');
      } else if (isSameBranch) {
        addLines();
      } else {
        open({
          previousName: cartBranch.name,
          nextName: branch.name,
          addLines,
        });
      }
    },
    [store, open],
  );

  const otherBranchDialog = (
    <ConfirmDialog
      isOpen={isOpen}
      icon="bag-handle-outline"
      title={t('cart.otherBranch.title')}
      message={t('cart.otherBranch.message', {
        previousName: change?.previousName,
        nextName: change?.nextName,
      })}
      confirmLabel={t('cart.otherBranch.confirm')}
      cancelLabel={t('cart.otherBranch.cancel')}
      onConfirm={() => {
        close();
        change?.addLines();
      }}
      onCancel={close}
    />
  );

  return { addToCart, otherBranchDialog };
}
