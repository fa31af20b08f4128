import { Dimensions } from 'react-native';
import { create } from 'zustand';

import { App } from '../../App';
import { createAppStore } from '../../src/store/createAppStore';
import { BrowserPreview } from './BrowserPreview';
import { createBrowserServices } from './createBrowserServices';
import { useSystemUi } from './systemUi';

const useInstall = create(() => ({ services: createBrowserServices(), mountCount: 0 }));

const getServices = () => useInstall.getState().services;

function mountApp(services) {
  useInstall.setState(({ mountCount }) => ({ services, mountCount: mountCount + 1 }));
}

// Browser tests seed data through a second store, then remount the app so that it loads the data.
globalThis.callslateDev = {
  get services() {
    return getServices();
  },
  createStore: () => createAppStore(getServices()),
  remount: () => mountApp(getServices()),
  /** Starts a fresh install without loading the bundle again. */
  reinstall() {
    localStorage.clear();
    useSystemUi.setState(useSystemUi.getInitialState());
    mountApp(createBrowserServices());
  },
  /** A browser has no system text size. Takes effect on the next mount. */
  setFontScale: (fontScale) => Object.assign(Dimensions.get('window'), { fontScale }),
};

/** The app with stand-ins for what only a phone has. */
export function BrowserApp() {
  const { services, mountCount } = useInstall();
  return (
    <BrowserPreview services={services}>
      <App key={mountCount} services={services} />
    </BrowserPreview>
  );
}
