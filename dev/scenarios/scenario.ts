import type { DevEnvironment } from '../devEnvironment';

/** The Wednesday on which scenarios start. Against a real server they start on the latest Wednesday. */
export const SCENARIO_DATE = '2027-02-17';

export interface Scenario {
  description: string;
  /** Builds the state through the app's services. The clock starts on a Wednesday at 07:04. */
  prepare: (environment: DevEnvironment) => Promise<unknown>;
}

/** Scenarios by the name that their URL carries. */
export type ScenarioGroup = Record<string, Scenario>;
