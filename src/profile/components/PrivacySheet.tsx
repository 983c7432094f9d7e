import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useExportProfileMutation } from '../../api';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Spinner } from '../../components/Spinner';
import { showErrorToast, showToast } from '../../components/Toast';
import { Toggle } from '../../components/Toggle';
import { useDisclosure } from '../../components/useDisclosure';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectProfile } from '../../store/slices/sessionSlice';
import {
  selectSettings,
  settingsChanged,
} from '../../store/slices/settingsSlice';
import { ContactSheet } from './ContactSheet';
import type { SheetState } from './SheetRow';

export function PrivacySheet(sheetState: SheetState): ReactNode {
  const { t } = useTranslation();
  const profile = useAppSelector(selectProfile);
  const contactSheet = useDisclosure();
  const [exportProfile, { isLoading }] = useExportProfileMutation();

  async function requestExport(): Promise<void> {
    const { error } = await exportProfile();
    if (error) {
      showErrorToast(error);
    } else {
      sheetState.onClose();
      showToast(t('profile.privacy.exportSent'));
    }
  }

  const startExport = profile?.email ? requestExport : contactSheet.open;
  return (
    <>
      <Sheet {...sheetState} title={t('profile.privacy.title')}>
        <RowCard isFlat>
          <CrashReportsRow />
          {profile && (
            <ListRow
              icon="download-outline"
              title={t('profile.privacy.export')}
              subtitle={t('profile.privacy.exportHint')}
              trailing={isLoading && <Spinner />}
              onPress={isLoading ? undefined : startExport}
            />
          )}
        </RowCard>
      </Sheet>
      <ContactSheet
        isOpen={contactSheet.isOpen}
        onClose={contactSheet.close}
        onSaved={requestExport}
      />
    </>
  );
}

function CrashReportsRow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return (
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
  );
}
