import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Branch } from '../../../api';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/formatters';
import { useAppSelector } from '../../../store/hooks';
import { colors, radii } from '../../../theme';
import { selectConnectionStatus } from '../../alerts/selectConnectionStatus';

/** The header does not scroll, so larger text would leave little room for the orders. */
export const maxHeaderFontScale = 1.3;

export function BranchStatusLine({ branch }: { branch?: Branch }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const connectionStatus = useAppSelector(selectConnectionStatus);
  const isConnected = connectionStatus === 'connected';
  const isTakingOrders = branch?.active && branch.isOpen && !branch.pausedUntil;

  function formatBranchState({ active, pausedUntil, isOpen }: Branch): string {
    if (!active) {
      return t('queue.branchState.inactive');
    }
    if (pausedUntil) {
      return t('queue.branchState.paused', { time: formatTime(pausedUntil) });
    }
    return t(isOpen ? 'queue.branchState.open' : 'queue.branchState.closed');
  }

  return (
    <Row style={styles.row}>
      <View
        style={[
          styles.indicator,
          isConnected && isTakingOrders && styles.activeIndicator,
        ]}
      />
      <Text
        fill
        variant="caption"
        color="textInverse"
        maxFontSizeMultiplier={maxHeaderFontScale}
      >
        {t(`queue.connection.${connectionStatus}`)}
        {isConnected && branch && ` · ${formatBranchState(branch)}`}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  indicator: {
    width: 11,
    height: 11,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.warningIndicator,
  },
  activeIndicator: { backgroundColor: colors.successIndicator },
});
