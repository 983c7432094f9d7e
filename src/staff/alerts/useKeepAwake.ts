import { useEffect } from 'react';
import { useServices } from '../../services/ServicesContext';

/** Keeps the screen on, because a locked phone suspends the app and its socket. */
export function useKeepAwake(): void {
  const { keepAwake, crashReports } = useServices();
  useEffect(() => {
    keepAwake.setEnabled(true).catch(crashReports.recordError);
    return () => {
      keepAwake.setEnabled(false).catch(crashReports.recordError);
    };
  }, [keepAwake, crashReports]);
}
