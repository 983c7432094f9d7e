import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { RowCard } from '../../components/Card';
import { DeleteButton } from '../../components/form/DeleteButton';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { StatusBarBackdrop } from '../../components/StatusBarBackdrop';
import { useBottomInset } from '../../components/useBottomInset';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { deleteAccount } from '../../store/sessionThunks';
import { selectProfile } from '../../store/slices/sessionSlice';
import { GuestHeader } from '../components/GuestHeader';
import { InvitationSheet } from '../components/InvitationSheet';
import { LegalSheet } from '../components/LegalSheet';
import { PrivacySheet } from '../components/PrivacySheet';
import { ProfileHeader } from '../components/ProfileHeader';
import { SettingsCard } from '../components/SettingsCard';
import { SheetRow } from '../components/SheetRow';
import { SignOutRow } from '../components/SignOutRow';
import { ViewSwitchCard } from '../components/ViewSwitchCard';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectProfile);
  const paddingBottom = useBottomInset();

  async function confirmDeletion(): Promise<string> {
    await dispatch(deleteAccount());
    return t('profile.deletion.done');
  }

  return (
    <Screen>
      <ScrollView bounces={false} contentContainerStyle={{ paddingBottom }}>
        {profile ? <ProfileHeader profile={profile} /> : <GuestHeader />}
        <Column gap="md" padding="lg">
          {profile && profile.role !== 'customer' && (
            <ViewSwitchCard role={profile.role} />
          )}
          <SettingsCard profile={profile} />
          <RowCard>
            <SheetRow
              icon="shield-checkmark-outline"
              title={t('profile.privacy.title')}
              SheetComponent={PrivacySheet}
            />
            <SheetRow
              icon="document-text-outline"
              title={t('profile.legal.title')}
              SheetComponent={LegalSheet}
            />
            {profile && profile.role !== 'operator' && (
              <SheetRow
                icon="key-outline"
                title={t('profile.invitation.title')}
                SheetComponent={InvitationSheet}
              />
            )}
            {profile && <SignOutRow role={profile.role} />}
          </RowCard>
          {profile && (
            <DeleteButton
              label={t('profile.deletion.action')}
              confirmTitle={t('profile.deletion.title')}
              confirmMessage={t('profile.deletion.message')}
              onDelete={confirmDeletion}
            />
          )}
        </Column>
      </ScrollView>
      <StatusBarBackdrop />
    </Screen>
  );
}
