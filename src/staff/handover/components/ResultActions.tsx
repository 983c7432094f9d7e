import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../../components/Button';
import { DockedBar } from '../../../components/DockedBar';
import { Row } from '../../../components/Layout';
import { useStackNavigation } from '../../../components/useStackNavigation';
import { buttonRowStyles } from '../../buttonRowStyles';
import { handoverStyles } from '../handoverStyles';

interface ResultActionsProps {
  confirmation?: ButtonProps;
  isBusy: boolean;
  onClear: () => void;
}

export function ResultActions({
  confirmation,
  isBusy,
  onClear,
}: ResultActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const nextCodeButton = { label: t('handover.nextCode'), onPress: onClear };
  return (
    <DockedBar>
      <Row wrap gap="sm" style={handoverStyles.column}>
        <Button
          label={t(confirmation ? 'common.cancel' : 'common.done')}
          variant="secondary"
          disabled={isBusy}
          onPress={confirmation ? onClear : navigation.goBack}
          style={buttonRowStyles.secondary}
        />
        <Button
          {...(confirmation ?? nextCodeButton)}
          isBusy={isBusy}
          style={buttonRowStyles.main}
        />
      </Row>
    </DockedBar>
  );
}
