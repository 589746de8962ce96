import type { Clock } from '@/types/clock';
import type { HealthService } from '@/types/health';

/** Metro resolves this module to its `.ios.ts` or `.android.ts` implementation. */
export function createHealthService(clock: Clock): HealthService;
