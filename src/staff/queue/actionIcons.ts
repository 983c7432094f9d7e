import type { IconName } from '../../components/Icon';
import type { ConfirmableAction, SecondaryAction } from './orderActions';

export const actionIcons: Record<
  ConfirmableAction | SecondaryAction,
  IconName
> = {
  ready: 'calendar-outline',
  dispatch: 'calendar-outline',
  collect: 'bag-check-outline',
  deliver: 'bicycle-outline',
  not_collected: 'time-outline',
  refund_line: 'bag-remove-outline',
  reject: 'close-circle-outline',
};
