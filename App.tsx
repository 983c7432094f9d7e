import type { ReactElement } from 'react';
import { App } from './src/App';
import { createNativeServices } from './src/services/native/createNativeServices';

// At module scope, because Android runs the bundle without rendering for a background notification.
const services = createNativeServices();

export function NativeApp(): ReactElement {
  return <App services={services} />;
}
