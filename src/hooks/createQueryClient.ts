import { focusManager, notifyManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

// React Query's "window focus" is the app's return to the foreground.
focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
});

// The default, a timer, can let a frame of old data through after a write. A microtask would render
// too early: a caller that the new data unmounts would lose its `mutate` callbacks.
notifyManager.setScheduler(requestAnimationFrame);

export function createQueryClient(): QueryClient {
  // Most queries are local and must run offline; server calls report their own failures.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
