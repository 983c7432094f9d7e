import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Role } from '../../api';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectSettings,
  settingsChanged,
} from '../../store/slices/settingsSlice';

/** Switches a staff member or operator between their own tabs and the customer's. */
export function ViewSwitchCard({ role }: { role: Role }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isCustomerView } = useAppSelector(selectSettings);
  return (
    <RowCard>
      <ListRow
        icon="swap-horizontal"
        title={t(`profile.view.${isCustomerView ? role : 'customer'}`)}
        onPress={() =>
          dispatch(settingsChanged({ isCustomerView: !isCustomerView }))
        }
      />
    </RowCard>
  );
}
