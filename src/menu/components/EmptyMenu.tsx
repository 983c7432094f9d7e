import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';

interface EmptyMenuProps {
  cause: 'noItems' | 'noFilterMatch' | 'noSearchMatch';
  onPressAction: () => void;
}

export function EmptyMenu({ cause, onPressAction }: EmptyMenuProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="paper-bag-empty"
      title={t(`menu.${cause}.title`)}
      message={t(`menu.${cause}.message`)}
      action={{ label: t(`menu.${cause}.action`), onPress: onPressAction }}
    />
  );
}
