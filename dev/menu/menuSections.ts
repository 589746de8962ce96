import { BILLING_OUTCOMES } from '../billing-fake';
import { FAKE_CAMERA_SCENE_NAMES } from '../camera-fake';
import type { DevEnvironment } from '../devEnvironment';
import { generateRun } from '../runs/generateRun';
import { addPoorNight, advanceDays, followPlanForDays, runTodaysSession } from './trainingActions';
import { MS_PER_MINUTE } from '@/domain/calendar/localDate';
import { getInstantInZone } from '@/domain/calendar/timeZone';
import { getToday } from '@/services/clock';

export interface MenuAction {
  label: string;
  isSelected?: boolean;
  run: () => void | Promise<void>;
}

export interface MenuSection {
  title: string;
  actions: MenuAction[];
}

const DAY_STEPS = [-1, 1, 7, 14, 28];
const FOLLOW_DAY_COUNTS = [1, 7];
const RUN_DISTANCES_KM = [3, 5, 7, 9.2, 12, 16, 21];
const NETWORK_STATES = ['online', 'offline', 'hang'] as const;
const PHOTO_OUTCOMES = ['picked', 'cancelled', 'denied', 'failed'] as const;
const SLOWEST_RUN_MIN_PER_KM = 8;

/** Adds a run that starts now, and moves the clock past its end so that the store returns it. */
function addHealthRun({ clock, health }: DevEnvironment, distanceKm: number): void {
  const date = getToday(clock);
  const timeZone = clock.getTimeZone();
  const startMinute = Math.ceil(
    (clock.now() - getInstantInZone(date, 0, timeZone)) / MS_PER_MINUTE,
  );
  health.addRuns([generateRun({ kind: 'easy', date, distanceKm, timeZone, startMinute })]);
  clock.addMinutes(distanceKm * SLOWEST_RUN_MIN_PER_KM);
}

function deleteLatestHealthRun({ health }: DevEnvironment): void {
  const runs = health.state.changes.flatMap((change) => ('run' in change ? change.run : []));
  const [latestRun] = runs.sort((left, right) => right.start - left.start);
  if (latestRun) health.deleteRun(latestRun.externalId);
}

function createChoices<Value extends string>(
  values: readonly Value[],
  selectedValue: string,
  select: (value: Value) => void,
): MenuAction[] {
  return values.map((value) => ({
    label: value,
    isSelected: value === selectedValue,
    run: () => select(value),
  }));
}

function createToggle<Key extends string>(
  label: string,
  state: Record<NoInfer<Key>, boolean>,
  key: Key,
): MenuAction {
  return {
    label,
    isSelected: state[key],
    run: () => {
      state[key] = !state[key];
    },
  };
}

function listFailureActions(environment: DevEnvironment): MenuAction[] {
  const { health, secureStorage, camera, frameSampler, fakeApi } = environment;
  return [
    createToggle('Health read hangs', health.state, 'isReadHanging'),
    createToggle('Secure storage fails', secureStorage.state, 'isFailing'),
    createToggle('Camera start fails', camera.state, 'isStartFailing'),
    createToggle('Clip read fails', frameSampler.state, 'isReadFailing'),
    createToggle('Clip read hangs', frameSampler.state, 'isReadHanging'),
    { label: 'Revoke tokens', run: fakeApi.revokeTokens },
  ];
}

export function listMenuSections(environment: DevEnvironment): MenuSection[] {
  const { clock, health, billing, notifications, photoPicker, camera, fakeApi } = environment;
  return [
    {
      title: `Date: ${getToday(clock)}`,
      actions: DAY_STEPS.map((dayCount) => ({
        label: `${dayCount > 0 ? '+' : ''}${dayCount} d`,
        run: () => advanceDays(environment, dayCount),
      })),
    },
    {
      title: 'Training',
      actions: [
        { label: 'Run today’s session', run: () => runTodaysSession(environment) },
        ...FOLLOW_DAY_COUNTS.map((dayCount) => ({
          label: `Follow plan ${dayCount} d`,
          run: () => followPlanForDays(environment, dayCount),
        })),
        { label: 'Poor night', run: () => addPoorNight(environment) },
        { label: 'Delete latest run', run: () => deleteLatestHealthRun(environment) },
      ],
    },
    {
      title: 'Add a run to the health store',
      actions: RUN_DISTANCES_KM.map((distanceKm) => ({
        label: `Run ${distanceKm} km`,
        run: () => addHealthRun(environment, distanceKm),
      })),
    },
    {
      title: 'Network',
      actions: createChoices(NETWORK_STATES, fakeApi.state.network, (network) => {
        fakeApi.state.network = network;
      }),
    },
    {
      title: 'Billing outcome',
      actions: createChoices(BILLING_OUTCOMES, billing.state.outcome, (outcome) => {
        billing.state.outcome = outcome;
      }).map((action) => ({ ...action, label: `Store ${action.label}` })),
    },
    {
      title: 'Photo picker outcome',
      actions: createChoices(PHOTO_OUTCOMES, photoPicker.state.outcome, (outcome) => {
        photoPicker.state.outcome = outcome;
      }),
    },
    {
      title: 'Camera scene',
      actions: createChoices(FAKE_CAMERA_SCENE_NAMES, camera.state.scene, (scene) => {
        camera.state.scene = scene;
      }),
    },
    { title: 'Failures', actions: listFailureActions(environment) },
    {
      title: 'Permissions',
      actions: (['granted', 'denied'] as const).flatMap((permission) => [
        {
          label: `Health ${permission}`,
          run: () => {
            health.setAccess(permission);
            health.setRequestOutcome(permission);
          },
        },
        {
          label: `Camera ${permission}`,
          run: () => {
            camera.state.permission = permission;
          },
        },
        {
          label: `Notifications ${permission}`,
          run: () => {
            notifications.state.permission = permission;
          },
        },
      ]),
    },
  ];
}
