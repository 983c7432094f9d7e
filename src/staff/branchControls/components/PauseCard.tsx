import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { api, useUpdateBranchMutation, type Branch } from '../../../api';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { Column, Row } from '../../../components/Layout';
import { LiveText } from '../../../components/LiveText';
import { Text } from '../../../components/Text';
import { showErrorToast } from '../../../components/Toast';
import { useIsTextLarge } from '../../../components/useIsTextLarge';
import { useFormatters } from '../../../i18n/formatters';
import { useAppDispatch } from '../../../store/hooks';
import {
  calculatePauseEnd,
  pauseDurations,
  type PauseDuration,
} from '../pauseRules';

type PauseChange = PauseDuration | 'end';

export function PauseCard({ branch }: { branch: Branch }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const isTextLarge = useIsTextLarge();
  const dispatch = useAppDispatch();
  const [updateBranch] = useUpdateBranchMutation();
  const [pendingChange, setPendingChange] = useState<PauseChange>();
  const { id, pausedUntil } = branch;

  async function changePause(change: PauseChange): Promise<void> {
    setPendingChange(change);
    const { data, error } = await updateBranch({
      id,
      branchPatch: {
        pausedUntil:
          change === 'end' ? null : calculatePauseEnd(change, branch),
      },
    });
    setPendingChange(undefined);
    if (data) {
      dispatch(api.util.updateQueryData('getBranch', { id }, () => data));
    } else {
      showErrorToast(error);
    }
  }

  return (
    <Card gap="md">
      <Row gap="md" align="flex-start">
        {!isTextLarge && (
          <IconCircle icon="pause" tone={pausedUntil ? 'warning' : 'primary'} />
        )}
        <Column fill gap="xxs">
          <LiveText variant="heading" role="heading">
            {pausedUntil
              ? t('branchControls.pause.activeTitle', {
                  time: formatTime(pausedUntil),
                })
              : t('branchControls.pause.title')}
          </LiveText>
          <Text color="textSecondary">
            {t(
              `branchControls.pause.${pausedUntil ? 'activeMessage' : 'message'}`,
            )}
          </Text>
        </Column>
      </Row>
      <Row wrap gap="sm">
        {pauseDurations.map(duration => (
          <Button
            key={duration}
            label={
              duration === 'restOfDay'
                ? t('branchControls.pause.restOfDay')
                : t('branchControls.pause.minutes', { count: duration })
            }
            variant="tint"
            size="medium"
            isBusy={pendingChange === duration}
            onPress={() => changePause(duration)}
            style={styles.durationButton}
          />
        ))}
      </Row>
      {pausedUntil !== undefined && (
        <Button
          label={t('branchControls.pause.end')}
          icon="play"
          variant="success"
          size="medium"
          isBusy={pendingChange === 'end'}
          onPress={() => changePause('end')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  durationButton: { flexGrow: 1 },
});
