import type { StaffOrder } from '../../api';
import { useDisclosure, type Disclosure } from '../../components/useDisclosure';

export type OrderDisclosure = Disclosure<StaffOrder>;

/** A disclosure whose value follows `orders`, so an open sheet shows another device's change. */
export function useOrderDisclosure(orders: StaffOrder[]): OrderDisclosure {
  const disclosure = useDisclosure<StaffOrder>();
  const currentOrder = orders.find(({ id }) => id === disclosure.value?.id);
  return { ...disclosure, value: currentOrder ?? disclosure.value };
}
