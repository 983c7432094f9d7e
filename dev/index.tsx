// The entry point of the browser preview.
import type { ReactNode } from 'react';
import { AppRegistry, TextInput } from 'react-native';
import { App } from '../src/App';
import { createBrowserServices } from './browser/createBrowserServices';

// The bottom sheet's text input calls this, and react-native-web lacks it.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => document.activeElement,
});

// `Dimensions` reads this width, and a wide window shows the app in a body of phone width.
Object.defineProperty(window.visualViewport, 'width', {
  get: () => document.body.clientWidth,
});
window.visualViewport?.dispatchEvent(new Event('resize'));

const rootTag = document.getElementById('root');
const apiUrl = rootTag?.dataset.apiUrl;
if (!apiUrl) {
  throw new Error('index.html has no #root element with data-api-url');
}
const services = createBrowserServices(apiUrl);

function Preview(): ReactNode {
  return <App services={services} />;
}

AppRegistry.registerComponent('Frischweg', () => Preview);
AppRegistry.runApplication('Frischweg', { rootTag });
