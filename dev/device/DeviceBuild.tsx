import { registerDevMenuItems } from 'expo-dev-client';
import { useEffect, useState, type ReactElement } from 'react';

import { DevApp } from '../DevApp';
import type { DevEnvironment } from '../devEnvironment';
import { openLiveEnvironment, openScenarioEnvironment } from '../openEnvironment';
import { createDeviceAdapters } from '@/device/deviceAdapters';
import { createSqliteDriver } from '@/device/sqliteDriver';
import { systemClock } from '@/device/systemClock';

const databaseDriver = createSqliteDriver();

/** Without a scenario, everything is real except billing and the clock. */
async function openDeviceEnvironment(scenarioName: string | null): Promise<DevEnvironment> {
  const adapters = createDeviceAdapters(systemClock);
  if (!scenarioName) {
    return openLiveEnvironment({
      databaseDriver,
      adapters,
      apiUrl: process.env.EXPO_PUBLIC_API_URL,
    });
  }
  // A scenario fills the fake health store, and leaves the phone's own sign-in and data alone.
  const { links, viewCapture, sharing, photoPicker } = adapters;
  const filePrefix = `scenario-${systemClock.now()}`;
  return openScenarioEnvironment(scenarioName, {
    databaseDriver: {
      open: (name) => databaseDriver.open(`${filePrefix}-${name}`),
      delete: (name) => databaseDriver.delete(`${filePrefix}-${name}`),
    },
    adapters: { links, viewCapture, sharing, photoPicker },
  });
}

/** The entry of a development build. Its menu opens from Expo's own dev menu. */
export function DeviceBuild(): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [launch, setLaunch] = useState(() => ({ id: 0, pending: openDeviceEnvironment(null) }));

  useEffect(() => {
    void registerDevMenuItems([
      { name: 'Pacelight dev menu', callback: () => setIsMenuOpen(true), shouldCollapse: true },
    ]);
  }, []);

  return (
    <DevApp
      key={launch.id}
      pendingEnvironment={launch.pending}
      menuPosition={isMenuOpen ? 'over' : 'closed'}
      onCloseMenu={() => setIsMenuOpen(false)}
      onSelectScenario={(name) => {
        setIsMenuOpen(false);
        setLaunch({ id: launch.id + 1, pending: openDeviceEnvironment(name) });
      }}
    />
  );
}
