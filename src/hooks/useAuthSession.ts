import { useState } from 'react';

import type { AuthSession } from '@/domain/account/types';
import { useAuthSessionStore } from '@/stores/authSessionStore';

/** The sign-in under which the component mounted. A sign-out unmounts every caller. */
export function useAuthSession(): AuthSession {
  const [authSession] = useState(useAuthSessionStore.getState().authSession);
  if (!authSession) throw new Error('useAuthSession requires a signed-in account');
  return authSession;
}
