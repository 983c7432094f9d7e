import { useEffect, useLayoutEffect } from 'react';
import { api, type Language } from '../api';
import { chooseLanguage, i18n } from '../i18n';
import { useServices } from '../services/ServicesContext';
import type { AppThunk } from './createStore';
import { useAppDispatch, useAppSelector } from './hooks';
import { selectTownId } from './selectors';
import { selectIsOffline } from './slices/connectivitySlice';
import { selectProfile } from './slices/sessionSlice';
import { selectSettings } from './slices/settingsSlice';

function saveSettingsToProfile(language: Language, townId?: string): AppThunk {
  return (dispatch, getState) => {
    const profile = selectProfile(getState());
    if (profile?.language !== language || profile.townId !== townId) {
      void dispatch(
        api.endpoints.updateProfile.initiate({
          profilePatch: { language, townId },
        }),
      );
    }
  };
}

/** Applies the phone's settings, and copies its town and language to the profile. */
export function useSettingsSync(): void {
  const { config, crashReports } = useServices();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const townId = useAppSelector(selectTownId);
  const canSaveProfile = useAppSelector(
    state => selectProfile(state) !== null && !selectIsOffline(state),
  );
  const language = settings.language ?? chooseLanguage(config.deviceLanguages);

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  useEffect(() => {
    void crashReports.setEnabled(settings.isCrashReportingEnabled);
  }, [settings.isCrashReportingEnabled, crashReports]);

  useEffect(() => {
    if (canSaveProfile) {
      dispatch(saveSettingsToProfile(language, townId));
    }
  }, [canSaveProfile, language, townId, dispatch]);
}
