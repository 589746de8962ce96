import type { AppStateStatus } from 'react-native';

/** The part of React Native's `AppState` that is used here. */
export interface AppStateSource {
  currentState: AppStateStatus;
  addEventListener(type: 'change', listener: (state: AppStateStatus) => void): { remove(): void };
}

/** Calls `read` in the foreground, and again if the app entered the background before it settled. */
export async function readInForeground<Result>(
  appState: AppStateSource,
  read: () => Promise<Result>,
): Promise<Result> {
  while (appState.currentState === 'background') await waitForStateChange(appState);

  let wasInterrupted = false;
  const subscription = appState.addEventListener('change', (state) => {
    wasInterrupted ||= state === 'background';
  });
  const result = read();
  await Promise.allSettled([result]);
  subscription.remove();
  return wasInterrupted ? readInForeground(appState, read) : result;
}

function waitForStateChange(appState: AppStateSource): Promise<void> {
  return new Promise((resolve) => {
    const subscription = appState.addEventListener('change', () => {
      subscription.remove();
      resolve();
    });
  });
}
