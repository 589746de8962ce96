import type { DevEnvironment } from '../devEnvironment';
import { accountScenarios } from './accountScenarios';
import { coachScenarios } from './coachScenarios';
import { failureScenarios } from './failureScenarios';
import { historyScenarios } from './historyScenarios';
import { progressScenarios } from './progressScenarios';
import { shareScenarios } from './shareScenarios';
import { fuelingScenarios } from './fuelingScenarios';
import { formCheckScenarios } from './formCheckScenarios';
import { watchScenarios } from './watchScenarios';
import { planScenarios } from './planScenarios';
import { raceSetupScenarios } from './raceSetupScenarios';
import { readinessScenarios } from './readinessScenarios';
import { runsScenarios } from './runsScenarios';
import type { ScenarioGroup } from './scenario';
import { todayScenarios } from './todayScenarios';

export const SCENARIOS: ScenarioGroup = {
  ...planScenarios,
  ...todayScenarios,
  ...readinessScenarios,
  ...raceSetupScenarios,
  ...runsScenarios,
  ...coachScenarios,
  ...progressScenarios,
  ...shareScenarios,
  ...fuelingScenarios,
  ...formCheckScenarios,
  ...watchScenarios,
  ...accountScenarios,
  ...failureScenarios,
  ...historyScenarios,
};

export async function prepareScenario(name: string, environment: DevEnvironment): Promise<void> {
  const scenario = SCENARIOS[name];
  if (!scenario) {
    throw new RangeError(
      `Unknown scenario "${name}"; expected ${Object.keys(SCENARIOS).join(', ')}`,
    );
  }
  await scenario.prepare(environment);
}
