import type { ComponentProps, ComponentType, ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { useDisclosure } from '../../components/useDisclosure';

export interface SheetState {
  isOpen: boolean;
  onClose: () => void;
}

interface SheetRowProps extends ComponentProps<typeof ListRow> {
  SheetComponent: ComponentType<SheetState>;
}

/** A row that opens a sheet. */
export function SheetRow({
  SheetComponent,
  ...rowProps
}: SheetRowProps): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <ListRow {...rowProps} onPress={sheet.open} />
      <SheetComponent isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}
