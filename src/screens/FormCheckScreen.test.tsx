import type { DevEnvironment } from '@dev/devEnvironment';
import { pressButton } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

async function openFormCheck(cameraState: Partial<DevEnvironment['camera']['state']> = {}) {
  const environment = await renderApp({
    scenario: 'camera-denied',
    prepare: ({ camera }) => Object.assign(camera.state, cameraState),
  });
  fireEvent.press(screen.getByRole('tab', { name: 'Runs' }));
  await pressButton(/^Form check/);
  return environment;
}

async function startCountdown(scene: DevEnvironment['camera']['state']['scene']) {
  const environment = await openFormCheck({ permission: 'granted', scene });
  await pressButton('Set up the camera');
  await screen.findByText('Frame your whole body');
  await pressButton('Start 10 s countdown');
  return environment;
}

function advanceSeconds(durationSec: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationSec * 1000));
}

// One fake clock serves the whole file: the suite hangs when timers are switched between tests.
beforeAll(() => jest.useFakeTimers());

it('shows an error when the system settings do not open', async () => {
  const { links } = await openFormCheck();
  jest.spyOn(links, 'openAppSettings').mockRejectedValue(new Error('No settings activity'));
  await pressButton('Open Settings');
  expect(await screen.findByText(/^That didn’t open/)).toBeOnTheScreen();
});

it('opens the system settings, and rechecks the permission on return', async () => {
  const { camera, links } = await openFormCheck();
  await pressButton('Open Settings');
  expect(links.openedUrls).toEqual(['app-settings:']);

  act(() => focusManager.setFocused(false));
  camera.state.permission = 'granted';
  act(() => focusManager.setFocused(true));

  expect(await screen.findByText('See how you run')).toBeOnTheScreen();
});

it('shows the explainer when the system prompt is declined', async () => {
  await openFormCheck({ permission: 'undetermined', promptResponse: 'denied' });
  await pressButton('Set up the camera');
  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
});

it('rejects a clip that ends early', async () => {
  await startCountdown('interrupted');
  await advanceSeconds(15);
  expect(await screen.findByText('The clip was cut short')).toBeOnTheScreen();
});

it('reports a clip that cannot be read', async () => {
  const { frameSampler } = await startCountdown('treadmill');
  frameSampler.state.isReadFailing = true;
  await advanceSeconds(31);
  expect(await screen.findByText('We couldn’t finish this check')).toBeOnTheScreen();
});

it('does not record after the countdown is cancelled', async () => {
  const { clipFiles } = await startCountdown('treadmill');
  await pressButton('Cancel');
  await advanceSeconds(11);
  expect(screen.getByText('Frame your whole body')).toBeOnTheScreen();
  expect(clipFiles.state.recordingUris).toEqual([]);
});

it('deletes the recording when the screen is closed during it', async () => {
  const { clipFiles } = await startCountdown('treadmill');
  await advanceSeconds(15);
  expect(clipFiles.state.recordingUris).toHaveLength(1);
  await pressButton('Close');
  await advanceSeconds(1);
  expect(clipFiles.state).toEqual({ recordingUris: [], clips: [] });
});
