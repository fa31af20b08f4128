import { useEffect } from 'react';
import { useActions, useServices } from './useApp';

const CLOCK_REFRESH_INTERVAL_MS = 60_000;

/** Keeps the store's clock, permissions and connectivity current while the app is open. */
export function useDeviceEvents() {
  const { device, network } = useServices();
  const { refreshClock, refreshDeviceState, setOnline } = useActions();

  useEffect(() => device.subscribeToForeground(() => refreshDeviceState()), [device, refreshDeviceState]);
  useEffect(() => network.subscribe(setOnline), [network, setOnline]);
  useEffect(() => {
    const intervalId = setInterval(refreshClock, CLOCK_REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [refreshClock]);
}
