import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { GradientHeader } from '../../components/GradientHeader';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useAppDispatch } from '../../store/hooks';
import { signOut } from '../../store/sessionThunks';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Screen>
      <GradientHeader title={t('common.tabs.profile')} />
      <ScrollContent>
        <RowCard>
          <ListRow
            icon="log-out-outline"
            title={t('auth.signOut')}
            onPress={() => dispatch(signOut())}
          />
        </RowCard>
      </ScrollContent>
    </Screen>
  );
}
