import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Menu } from '../../../api';
import { DockedBar } from '../../../components/DockedBar';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { findProduct } from '../availability';
import type { AvailabilityEditor } from '../useAvailabilityEditor';

/** Follows a switch that was turned off, and offers to extend "today" to "until further notice". */
export function SoldOutBar({
  menu,
  editor,
}: {
  menu: Menu;
  editor: AvailabilityEditor;
}): ReactNode {
  const { t } = useTranslation();
  const product = editor.lastProductId
    ? findProduct(menu, editor.lastProductId)
    : undefined;
  const availability = product ? editor.getValue(product) : 'available';
  if (!product || availability === 'available') {
    return null;
  }
  return (
    <DockedBar>
      <Row gap="sm">
        <Column fill aria-live="polite">
          <Text variant="label" numberOfLines={1}>
            {product.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t(`menuAdmin.availability.${availability}Hint`)}
          </Text>
        </Column>
        <IconButton
          icon="close"
          variant="muted"
          label={t('common.close')}
          onPress={editor.dismissLastProduct}
        />
      </Row>
      <SegmentedControl
        options={[
          {
            value: 'soldOutToday',
            label: t('menuAdmin.availability.soldOutToday'),
          },
          {
            value: 'unavailable',
            label: t('menuAdmin.availability.unavailable'),
          },
        ]}
        value={availability}
        onChange={value => editor.setValue(product, value)}
      />
    </DockedBar>
  );
}
