import type { Session } from '../types';

/** True where readiness alone eased `session`. A niggle or an illness takes over the reason. */
export function canKeepOriginal(session: Session): boolean {
  return session.status === 'reshaped' && session.changeReason === 'readiness';
}
