import type { DevEnvironment } from '../devEnvironment';
import { formatFakeClipUri } from '../fakeClip';
import { analyzeScene } from '../form/analyzeScene';
import { createRunnerScene, type RunnerSceneOptions } from '../form/runnerScene';
import type { ScenarioGroup } from './scenario';
import { seedAccount } from './seedAccount';
import { seedTraining } from './seedTraining';
import { CLIP_DURATION_SEC } from '@/domain/form/clip';
import type { AccountServices } from '@/services/appServices';
import { saveFormCheck } from '@/services/formCheck/saveFormCheck';

const DAYS_BETWEEN_CHECKS = 9;
const HISTORY_SCENES: RunnerSceneOptions[] = [
  { cadence: 156, contactDifferencePct: 15 },
  { cadence: 159, motion: 'crossing' },
  { cadence: 163, seed: 2 },
  { cadence: 167, seed: 3 },
];

/** Analyses and saves one clip for each scene, the last of them before today. */
async function seedFormChecks({ clock }: DevEnvironment, services: AccountServices): Promise<void> {
  clock.addDays(-DAYS_BETWEEN_CHECKS * HISTORY_SCENES.length);
  for (const scene of HISTORY_SCENES) {
    const analysis = analyzeScene(createRunnerScene(scene));
    if (analysis.status === 'refused') throw new Error(`A scene was refused: ${analysis.reason}`);
    const uri = formatFakeClipUri({ scene, durationSec: CLIP_DURATION_SEC });
    await saveFormCheck(services, uri, analysis);
    clock.addDays(DAYS_BETWEEN_CHECKS);
  }
}

export const formCheckScenarios: ScenarioGroup = {
  'form-checks': {
    description: 'Week 7 with four form checks and a rising cadence',
    prepare: async (environment) => seedFormChecks(environment, await seedTraining(environment)),
  },
  'form-clip-missing': {
    description: 'The same form checks, with their clip files gone from the phone',
    prepare: async (environment) => {
      const services = await seedAccount(environment);
      await seedFormChecks(environment, services);
      environment.clipFiles.deleteAccountClips(services.accountId);
    },
  },
  'camera-denied': {
    description: 'A Pro runner who has denied camera access',
    prepare: (environment) => {
      environment.camera.state.permission = 'denied';
      return seedAccount(environment);
    },
  },
};
