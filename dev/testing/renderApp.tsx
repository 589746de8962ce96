import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../../App';
import type { DevEnvironment } from '../devEnvironment';
import { prepareScenario } from '../scenarios/prepareScenario';
import { createTestEnvironment } from './createTestServices';
import { usePreferencesStore, type Preferences } from '@/stores/preferencesStore';

const LAUNCH_TIMEOUT_MS = 10_000;

interface RenderOptions extends Partial<Preferences> {
  scenario?: string;
  /** Runs after the scenario and before the launch. */
  prepare?: (environment: DevEnvironment) => unknown;
}

/** Launches the whole app on fakes and real SQLite, and resolves once its first screen shows. */
export async function renderApp(options: RenderOptions = {}): Promise<DevEnvironment> {
  const { scenario, prepare, language = 'en', unit = 'km' } = options;
  const environment = createTestEnvironment();
  await AsyncStorage.clear();
  if (scenario) await prepareScenario(scenario, environment);
  await prepare?.(environment);
  usePreferencesStore.setState({ language, unit });

  render(<App services={environment.services} />);
  await waitFor(() => screen.getAllByRole('button'), { timeout: LAUNCH_TIMEOUT_MS });
  return environment;
}
