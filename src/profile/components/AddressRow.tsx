import type { ComponentProps, ReactNode } from 'react';
import type { AddressSnapshot } from '../../api';
import { ListRow } from '../../components/ListRow';

interface AddressRowProps extends Partial<ComponentProps<typeof ListRow>> {
  address: AddressSnapshot;
}

export function AddressRow({
  address,
  ...rowProps
}: AddressRowProps): ReactNode {
  const lines = [`${address.postcode} ${address.city}`, address.note].filter(
    Boolean,
  );
  return (
    <ListRow
      icon="home-outline"
      title={address.street}
      subtitle={lines.join('\n')}
      {...rowProps}
    />
  );
}
