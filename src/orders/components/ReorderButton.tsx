import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { api, type Order } from '../../api';
import { useAddToCart } from '../../cart/useAddToCart';
import { Button, type ButtonProps } from '../../components/Button';
import { showErrorToast, showToast } from '../../components/Toast';
import { useStackNavigation } from '../../components/useStackNavigation';
import type { RootState } from '../../store/createStore';
import { useAppDispatch } from '../../store/hooks';
import { selectCartLines } from '../../store/slices/cartSlice';
import { planReorder, subtractCartLines } from '../reorder';

interface ReorderButtonProps extends Omit<ButtonProps, 'onPress'> {
  order: Order;
}

/** Fills the cart with the order's lines at today's prices, and opens it. */
export function ReorderButton({
  order,
  ...buttonProps
}: ReorderButtonProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const navigation = useStackNavigation();
  const { addToCart, otherBranchDialog } = useAddToCart();
  const [isLoading, setIsLoading] = useState(false);

  async function reorderLines(): Promise<void> {
    setIsLoading(true);
    const request = dispatch(
      api.endpoints.getMenu.initiate(
        { id: order.branchId },
        { forceRefetch: true },
      ),
    );
    const { data: menu, error } = await request;
    request.unsubscribe();
    setIsLoading(false);
    if (!navigation.isFocused()) {
      return;
    }
    if (error || !menu) {
      showErrorToast(error);
      return;
    }
    const { lines, missingNames } = planReorder(order, menu);
    if (lines.length === 0) {
      showToast(
        t('orders.reorder.missing', { names: missingNames.join(', ') }),
        'danger',
      );
      return;
    }
    addToCart(
      { id: order.branchId, name: order.branch.name },
      subtractCartLines(lines, selectCartLines(store.getState())),
      () => navigation.navigate('Cart', { missingNames }),
    );
  }

  return (
    <>
      <Button
        icon="refresh"
        {...buttonProps}
        isBusy={isLoading}
        onPress={reorderLines}
      />
      {otherBranchDialog}
    </>
  );
}
