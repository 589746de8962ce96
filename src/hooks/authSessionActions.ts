import { getDevicePreferences } from './getDevicePreferences';
import { playSuccessHaptic } from './haptics';
import type { SignInResult } from '@/services/account/startAuthSession';
import { useAuthSessionStore, type SignOutReason } from '@/stores/authSessionStore';
import { usePreferencesStore } from '@/stores/preferencesStore';

export function activateAuthSession({ authSession, unit }: SignInResult): void {
  playSuccessHaptic();
  usePreferencesStore.setState({ unit });
  useAuthSessionStore.setState({ authSession, signOutReason: null });
}

/** Returns to Welcome. The unit belongs to the account; the language stays, so Welcome is readable. */
export function clearAuthSession(signOutReason: SignOutReason): void {
  useAuthSessionStore.setState({ authSession: null, signOutReason });
  usePreferencesStore.setState({ unit: getDevicePreferences().unit });
}
