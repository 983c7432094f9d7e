import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipBar } from '../../components/Chip';
import type { BranchFilter } from '../branchFilter';
import type { DistanceOrder } from '../useDistanceOrder';

const filterChips = [
  { field: 'isOpenOnly', labelKey: 'shops.filter.open', icon: 'time-outline' },
  {
    field: 'isDeliveryOnly',
    labelKey: 'common.orderMode.delivery',
    icon: 'bicycle',
  },
  {
    field: 'isFavoritesOnly',
    labelKey: 'shops.filter.favorites',
    icon: 'heart-outline',
  },
] as const;

interface BranchFilterChipsProps {
  filter: BranchFilter;
  onChange: (change: Partial<BranchFilter>) => void;
  distanceOrder: DistanceOrder;
}

export function BranchFilterChips({
  filter,
  onChange,
  distanceOrder,
}: BranchFilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const isLocating = distanceOrder.isEnabled && !distanceOrder.position;
  return (
    <ChipBar>
      {filterChips.map(({ field, labelKey, icon }) => (
        <Chip
          key={field}
          label={t(labelKey)}
          icon={icon}
          isSelected={filter[field]}
          onPress={() => onChange({ [field]: !filter[field] })}
        />
      ))}
      <Chip
        label={t(
          isLocating ? 'shops.filter.locating' : 'shops.filter.distance',
        )}
        icon="navigate-outline"
        isSelected={distanceOrder.isEnabled}
        onPress={distanceOrder.toggleEnabled}
      />
    </ChipBar>
  );
}
