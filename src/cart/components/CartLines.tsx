import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { useDisclosure } from '../../components/useDisclosure';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectCartLines, type CartLine } from '../../store/slices/cartSlice';
import { CartLineRow } from './CartLineRow';
import { LineSheet } from './LineSheet';

export function CartLines({
  branchId,
  isReadOnly,
}: {
  branchId: string;
  isReadOnly: boolean;
}): ReactNode {
  const navigation = useStackNavigation();
  const lines = useAppSelector(selectCartLines);
  const lineSheet = useDisclosure<CartLine>();
  // Saving a note changes the line's key, so the closing sheet falls back to the line that it opened with.
  const sheetLine =
    lines.find(({ key }) => key === lineSheet.value?.key) ?? lineSheet.value;

  function editSnack(lineKey: string): void {
    lineSheet.close();
    navigation.navigate('Configurator', { branchId, lineKey });
  }

  return (
    <>
      <Card gap="md" padding="md">
        {lines.map(line => (
          <CartLineRow
            key={line.key}
            branchId={branchId}
            line={line}
            isReadOnly={isReadOnly}
            onOpen={() => lineSheet.open(line)}
            onEditSnack={() => editSnack(line.key)}
          />
        ))}
      </Card>
      {sheetLine && (
        <LineSheet
          line={sheetLine}
          isOpen={lineSheet.isOpen}
          isReadOnly={isReadOnly}
          onEditSnack={editSnack}
          onClose={lineSheet.close}
        />
      )}
    </>
  );
}
