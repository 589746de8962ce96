import { formatFakeClipUri } from '@dev/fakeClip';
import type { RunnerSceneOptions } from '@dev/form/runnerScene';
import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import { beforeEach, expect, it, vi } from 'vitest';

import { recordFormCheck } from './recordFormCheck';
import { listFormChecks } from '@/db/formCheckQueries';
import type { CameraRecorder } from '@/types/camera';

const NO_FILES = { recordingUris: [], clips: [] };

let services: TestServices;
let controller: AbortController;

beforeEach(async () => {
  services = await createTestServices();
  controller = new AbortController();
});

function createRecorder(scene: RunnerSceneOptions = {}, durationSec = 20): CameraRecorder {
  const uri = formatFakeClipUri({ scene, durationSec });
  services.clipFiles.state.recordingUris.push(uri);
  return { record: async () => uri, stop: vi.fn() };
}

function recordTestClip(
  recorder: CameraRecorder,
  onProgress: (progress: number) => void = vi.fn(),
) {
  return recordFormCheck(services, recorder, { signal: controller.signal, onProgress });
}

function expectNoFilesOrRows() {
  expect(services.clipFiles.state).toEqual(NO_FILES);
  expect(listFormChecks(services.db, 1)).toEqual([]);
  expect(services.frameSampler.state.openClipCount).toBe(0);
}

it('saves the measured cadence with its clip', async () => {
  const outcome = await recordTestClip(createRecorder({ cadence: 180 }));

  const [formCheck] = listFormChecks(services.db, 1);
  expect(outcome).toEqual({ status: 'saved', formCheckId: formCheck?.id });
  expect(formCheck).toMatchObject({ cadence: 180, date: '2027-02-17' });
  expect(services.clipFiles.state).toMatchObject({
    recordingUris: [],
    clips: [{ accountId: 'test', clipName: formCheck?.clipName }],
  });
});

it('reports progress that rises from 0 to 1', async () => {
  const values: number[] = [];
  await recordTestClip(createRecorder(), (progress) => values.push(progress));

  expect([values[0], values.at(-1)]).toEqual([0, 1]);
  expect(values).toEqual([...values].sort((left, right) => left - right));
});

it('accepts a clip of 19.6 s', async () => {
  expect(await recordTestClip(createRecorder({}, 19.6))).toMatchObject({ status: 'saved' });
});

it.each([
  ['interrupted', {}, 19.4],
  ['poorLight', { brightness: 0.1 }, 20],
  ['noRunner', { motion: 'none' }, 20],
  ['movingCamera', { shakePx: 3 }, 20],
] as const)('refuses with %s and deletes the clip', async (reason, scene, durationSec) => {
  expect(await recordTestClip(createRecorder(scene, durationSec))).toEqual({
    status: 'refused',
    reason,
  });
  expectNoFilesOrRows();
});

it('deletes the partial file of a recording that rejects', async () => {
  const recorder = { ...createRecorder(), record: () => Promise.reject(new Error('Unmounted')) };

  expect(await recordTestClip(recorder)).toEqual({ status: 'refused', reason: 'interrupted' });
  expectNoFilesOrRows();
});

it('stops the camera when cancelled during the recording', async () => {
  const recorder = createRecorder();
  const pendingOutcome = recordTestClip(recorder);
  controller.abort();

  expect(await pendingOutcome).toEqual({ status: 'cancelled' });
  expect(recorder.stop).toHaveBeenCalledOnce();
  expectNoFilesOrRows();
});

it('reports no further progress when cancelled during the analysis', async () => {
  const onProgress = vi.fn((progress: number) => progress > 0 && controller.abort());

  expect(await recordTestClip(createRecorder(), onProgress)).toEqual({ status: 'cancelled' });
  expect(onProgress).toHaveBeenCalledTimes(2);
  expectNoFilesOrRows();
});

it('deletes the clip when a frame cannot be read', async () => {
  services.frameSampler.state.isReadFailing = true;

  await expect(recordTestClip(createRecorder())).rejects.toThrow('Failed to generate thumbnail');
  expectNoFilesOrRows();
});

it('deletes the recording when the clip cannot be saved', async () => {
  vi.spyOn(services.clipFiles, 'saveClip').mockRejectedValue(new Error('No space left on device'));
  await expect(recordTestClip(createRecorder())).rejects.toThrow('No space left on device');
  expectNoFilesOrRows();
});

it('deletes the clip when the row cannot be inserted', async () => {
  services.db.run(
    "CREATE TRIGGER fail BEFORE INSERT ON form_checks BEGIN SELECT RAISE(ABORT, 'full'); END",
  );

  await expect(recordTestClip(createRecorder())).rejects.toThrow();
  expectNoFilesOrRows();
});
