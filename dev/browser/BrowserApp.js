import { Dimensions } from 'react-native';
import { create } from 'zustand';

import { App } from '../../App';
import { createAppStore } from '../../src/store/createAppStore';
import { BrowserPreview } from './BrowserPreview';
import { createBrowserServices } from './createBrowserServices';

const services = createBrowserServices();
const useMountCount = create(() => 0);

// Browser tests seed data through a second store, then remount the app so that it loads the data.
globalThis.callslateDev = {
  services,
  createStore: () => createAppStore(services),
  remount: () => useMountCount.setState((mountCount) => mountCount + 1),
  // A browser has no system text size. Takes effect on the next remount.
  setFontScale: (fontScale) => Object.assign(Dimensions.get('window'), { fontScale }),
};

/** The app with stand-ins for what only a phone has. */
export function BrowserApp() {
  return (
    <BrowserPreview services={services}>
      <App key={useMountCount()} services={services} />
    </BrowserPreview>
  );
}
