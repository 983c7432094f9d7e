import type { StaffOrder } from '../../api';
import { useDisclosure } from '../../components/useDisclosure';

/** The props of a sheet or dialog about one order. */
export interface OrderOverlayProps {
  order: StaffOrder;
  isOpen: boolean;
  onClose: () => void;
}

interface OrderDisclosure {
  open: (order: StaffOrder) => void;
  /** Undefined until the first call of `open`. */
  props?: OrderOverlayProps;
}

/** A disclosure whose order follows `orders`, so an open sheet shows another device's change. */
export function useOrderDisclosure(orders: StaffOrder[]): OrderDisclosure {
  const { value, isOpen, open, close } = useDisclosure<StaffOrder>();
  const order = orders.find(({ id }) => id === value?.id) ?? value;
  return { open, props: order && { order, isOpen, onClose: close } };
}
