import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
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
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const lines = useAppSelector(selectCartLines);
  const lineSheet = useDisclosure<CartLine>();
  const sheetLine = lineSheet.value ?? lines[0];
  return (
    <>
      <RowCard>
        {lines.map(line => (
          <CartLineRow
            key={line.key}
            branchId={branchId}
            line={line}
            isReadOnly={isReadOnly}
            onOpen={() => lineSheet.open(line)}
          />
        ))}
        {!isReadOnly && (
          <Button
            label={t('cart.addMore')}
            icon="add"
            variant="link"
            size="medium"
            onPress={() => navigation.popTo('Menu', { branchId })}
          />
        )}
      </RowCard>
      {sheetLine && (
        <LineSheet
          line={sheetLine}
          isOpen={lineSheet.isOpen}
          isReadOnly={isReadOnly}
          onClose={lineSheet.close}
        />
      )}
    </>
  );
}
