import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { persistStore } from 'redux-persist';
import { api } from '../api';
import { useServices } from '../services/ServicesContext';
import { createStore } from './createStore';
import { restoreSession } from './sessionThunks';

/** Renders its children once the persisted state and the session token have been read. */
export function StoreProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const services = useServices();
  const [store] = useState(() => createStore(services));
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    const persistor = persistStore(store, null, () => {
      store
        .dispatch(restoreSession())
        .catch(services.crashReports.recordError)
        .finally(() => setIsRestored(true));
    });
    return () => {
      void persistor.flush();
      persistor.pause();
      store.dispatch(api.util.resetApiState());
    };
  }, [store, services]);

  return isRestored && <Provider store={store}>{children}</Provider>;
}
