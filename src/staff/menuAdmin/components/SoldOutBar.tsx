import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DockedBar } from '../../../components/DockedBar';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { LiveText } from '../../../components/LiveText';
import { Text } from '../../../components/Text';
import type { AvailabilityEditor } from '../useAvailabilityEditor';

/** Follows a switch that was turned off, and offers to extend "today" to "until further notice". */
export function SoldOutBar({
  editor,
}: {
  editor: AvailabilityEditor;
}): ReactNode {
  const { t } = useTranslation();
  const product = editor.soldOutProduct;
  if (!product) {
    return null;
  }
  const availability = editor.getValue(product);
  return (
    <DockedBar>
      <Row gap="sm">
        <Column fill>
          <Text variant="label" numberOfLines={1}>
            {product.name}
          </Text>
          <LiveText variant="caption" color="textSecondary">
            {t(
              availability === 'unavailable'
                ? 'menuAdmin.availability.unavailableHint'
                : 'menuAdmin.availability.soldOutTodayHint',
            )}
          </LiveText>
        </Column>
        <IconButton
          icon="close"
          variant="muted"
          label={t('common.close')}
          onPress={editor.dismissSoldOutProduct}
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
