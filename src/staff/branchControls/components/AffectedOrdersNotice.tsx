import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useListAffectedOrdersQuery } from '../../../api';
import { Notice } from '../../../components/Notice';
import { useStackNavigation } from '../../../components/useStackNavigation';

interface AffectedOrdersNoticeProps {
  branchId: string;
  style?: StyleProp<ViewStyle>;
}

/** Leads to the paid orders that conflict with hours, pause or availability. Renders nothing without any. */
export function AffectedOrdersNotice({
  branchId,
  style,
}: AffectedOrdersNoticeProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { currentData } = useListAffectedOrdersQuery({ id: branchId });
  const count = currentData?.data.length ?? 0;
  if (count === 0) {
    return null;
  }
  return (
    <View style={style}>
      <Notice
        tone="warning"
        message={t('branchControls.affected.notice', { count })}
        action={{
          label: t('branchControls.affected.show'),
          onPress: () => navigation.navigate('AffectedOrders', { branchId }),
        }}
      />
    </View>
  );
}
