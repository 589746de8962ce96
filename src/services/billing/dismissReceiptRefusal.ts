import type { AccountServices } from '../appServices';
import { upsertEntitlement } from '@/db/profileQueries';

export function dismissReceiptRefusal({ db }: Pick<AccountServices, 'db'>): void {
  upsertEntitlement(db, { receiptRefusal: null });
}
