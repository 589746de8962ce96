import type { ApiClient } from '@/api/client';
import type { AppDatabase } from '@/db/database';
import type { DatabasePool } from '@/db/databasePool';
import type { BillingService } from '@/types/billing';
import type { Clock } from '@/types/clock';
import type { HealthService } from '@/types/health';
import type { LinkService } from '@/types/links';
import type { NotificationService } from '@/types/notifications';
import type { SecureStorage } from '@/types/secureStorage';

/** Everything that the app needs from outside. An entry point builds it and hands it to `App`. */
export interface AppServices extends DatabasePool {
  clock: Clock;
  createId: () => string;
  api: ApiClient;
  secureStorage: SecureStorage;
  health: HealthService;
  billing: BillingService;
  notifications: NotificationService;
  links: LinkService;
}

/** The services of a signed-in runner. */
export interface AccountServices extends AppServices {
  accountId: string;
  db: AppDatabase;
}

export async function openAccountServices(
  services: AppServices,
  accountId: string,
): Promise<AccountServices> {
  return { ...services, accountId, db: await services.openDatabase(accountId) };
}
