import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useExportProfileMutation } from '../../api';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Spinner } from '../../components/Spinner';
import { showErrorToast, showToast } from '../../components/Toast';
import { Toggle } from '../../components/Toggle';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectProfile } from '../../store/slices/sessionSlice';
import {
  selectSettings,
  settingsChanged,
} from '../../store/slices/settingsSlice';
import type { SheetState } from './SheetRow';

export function PrivacySheet(sheetState: SheetState): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectProfile);
  const settings = useAppSelector(selectSettings);
  const [exportProfile, { isLoading }] = useExportProfileMutation();

  async function requestExport(): Promise<void> {
    const { error } = await exportProfile();
    if (error) {
      showErrorToast(error);
    } else {
      showToast(t('profile.privacy.exportSent', { email: profile?.email }));
    }
  }

  return (
    <Sheet {...sheetState} title={t('profile.privacy.title')}>
      <RowCard isFlat>
        <ListRow
          icon="bug-outline"
          title={t('profile.privacy.crashReports')}
          subtitle={t('profile.privacy.crashReportsHint')}
          trailing={
            <Toggle
              label={t('profile.privacy.crashReports')}
              value={settings.isCrashReportingEnabled}
              onChange={isCrashReportingEnabled =>
                dispatch(settingsChanged({ isCrashReportingEnabled }))
              }
            />
          }
        />
        {profile && (
          <ListRow
            icon="download-outline"
            title={t('profile.privacy.export')}
            subtitle={t('profile.privacy.exportHint')}
            trailing={isLoading && <Spinner />}
            onPress={isLoading ? undefined : requestExport}
          />
        )}
      </RowCard>
    </Sheet>
  );
}
