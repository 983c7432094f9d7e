import { useState } from 'react';
import {
  api,
  useUpdateComponentMutation,
  useUpdateItemMutation,
  type Menu,
} from '../../api';
import { showErrorToast } from '../../components/Toast';
import { useToday } from '../../menu/useToday';
import { useAppDispatch } from '../../store/hooks';
import {
  createAvailabilityPatch,
  findProduct,
  getAvailability,
  isItem,
  type Availability,
  type AvailabilityPatch,
  type Product,
} from './availability';
import { useRequestQueue } from './useRequestQueue';

export interface AvailabilityEditor {
  /** The product that was just switched off, for which `SoldOutBar` is shown. */
  soldOutProduct: Product | undefined;
  dismissSoldOutProduct: () => void;
  /** Includes a change that the server has not confirmed yet. */
  getValue: (product: Product) => Availability;
  setValue: (product: Product, availability: Availability) => Promise<void>;
}

interface PendingChange {
  productId: string;
  availability: Availability;
}

/** Pending changes are kept outside the query cache, where a refetch would overwrite them. */
export function useAvailabilityEditor(
  branchId: string,
  menu: Menu | undefined,
): AvailabilityEditor {
  const dispatch = useAppDispatch();
  const today = useToday();
  const enqueueRequest = useRequestQueue();
  const [updateItem] = useUpdateItemMutation();
  const [updateComponent] = useUpdateComponentMutation();
  const [pendingChanges, setPendingChanges] = useState<PendingChange[]>([]);
  const [lastProductId, setLastProductId] = useState<string>();

  async function updateCachedMenu(
    productId: string,
    patch: AvailabilityPatch,
  ): Promise<void> {
    const args = { id: branchId };
    // A running request may have read the menu before the change.
    await dispatch(api.util.getRunningQueryThunk('getMenu', args));
    dispatch(
      api.util.updateQueryData('getMenu', args, cachedMenu => {
        const product = findProduct(cachedMenu, productId);
        if (product) {
          product.available = patch.available;
          product.soldOutDate = patch.soldOutDate ?? undefined;
        }
      }),
    );
  }

  async function setValue(
    product: Product,
    availability: Availability,
  ): Promise<void> {
    const { id } = product;
    const change = { productId: id, availability };
    const patch = createAvailabilityPatch(availability, today);
    setLastProductId(id);
    setPendingChanges(changes => [change, ...changes]);
    const { error } = await enqueueRequest(() =>
      isItem(product)
        ? updateItem({ id, itemPatch: patch })
        : updateComponent({ id, componentPatch: patch }),
    );
    if (error) {
      showErrorToast(error);
    } else {
      await updateCachedMenu(id, patch);
    }
    setPendingChanges(changes => changes.filter(other => other !== change));
  }

  function getValue(product: Product): Availability {
    const change = pendingChanges.find(
      ({ productId }) => productId === product.id,
    );
    return change?.availability ?? getAvailability(product, today);
  }

  const lastProduct =
    menu && lastProductId ? findProduct(menu, lastProductId) : undefined;
  return {
    soldOutProduct:
      lastProduct && getValue(lastProduct) !== 'available'
        ? lastProduct
        : undefined,
    dismissSoldOutProduct: () => setLastProductId(undefined),
    getValue,
    setValue,
  };
}
