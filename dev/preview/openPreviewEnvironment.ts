import { createFakeAppleSignIn } from '../appleSignIn-fake';
import type { DevEnvironment } from '../devEnvironment';
import { openLiveEnvironment, openScenarioEnvironment } from '../openEnvironment';
import { seedHealthStore } from '../scenarios/seedHealthStore';
import { createVideoFakes } from '../videoFakes';
import { createBrowserDriver } from './browserDriver';
import { createBrowserImageFakes } from './createBrowserImageFakes';
import { FakeClipPlayer } from './FakeClipPlayer';
import { usePreferencesStore } from '@/stores/preferencesStore';

const STORAGE_KEY = 'previewFakes';
const PERSISTED_FAKES = [
  'clock',
  'health',
  'billing',
  'notifications',
  'secureStorage',
  'camera',
  'clipFiles',
] as const;

function getApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to use the real server');
  return apiUrl;
}

/** Keeps the fakes' state across reloads. The first visit fills the health store instead. */
function persistFakes(environment: DevEnvironment): void {
  const fakes = PERSISTED_FAKES.map((name) => [name, environment[name]] as const);

  const storedJson = localStorage.getItem(STORAGE_KEY);
  if (storedJson) {
    const storedStates = JSON.parse(storedJson) as Record<string, object>;
    fakes.forEach(([name, fake]) => Object.assign(fake.state, storedStates[name]));
  } else {
    seedHealthStore(environment);
  }
  window.addEventListener('pagehide', () => {
    const states = Object.fromEntries(fakes.map(([name, fake]) => [name, fake.state]));
    localStorage.setItem(STORAGE_KEY, JSON.stringify(states));
  });
}

/**
 * Opens what the URL's `query` names: `scenario`, with optional `language`, `unit` and
 * `api=server`. A scenario starts afresh on each load; without one, data survives a reload.
 */
export async function openPreviewEnvironment(query: URLSearchParams): Promise<DevEnvironment> {
  const scenarioName = query.get('scenario');
  const browserOptions = {
    fakes: { ...createBrowserImageFakes(), ...createVideoFakes(FakeClipPlayer) },
    adapters: { appleSignIn: createFakeAppleSignIn() },
  };
  if (!scenarioName) {
    const environment = openLiveEnvironment({
      databaseDriver: createBrowserDriver(true),
      apiUrl: getApiUrl(),
      ...browserOptions,
    });
    persistFakes(environment);
    return environment;
  }
  usePreferencesStore.setState({
    language: query.get('language') === 'tr' ? 'tr' : 'en',
    unit: query.get('unit') === 'mi' ? 'mi' : 'km',
  });
  return openScenarioEnvironment(scenarioName, {
    databaseDriver: createBrowserDriver(false),
    apiUrl: query.get('api') === 'server' ? getApiUrl() : undefined,
    ...browserOptions,
  });
}
