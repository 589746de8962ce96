import type { AccountServices } from '../appServices';
import { getToday } from '../clock';
import { insertFormCheck } from '@/db/formCheckQueries';
import type { FormMeasurement } from '@/domain/form/types';

type Services = Pick<AccountServices, 'db' | 'clock' | 'createId' | 'accountId' | 'clipFiles'>;

/** Returns the id of the new check. */
export async function saveFormCheck(
  { db, clock, createId, accountId, clipFiles }: Services,
  recordingUri: string,
  measurement: FormMeasurement,
): Promise<string> {
  const id = createId();
  const clipName = await clipFiles.saveClip(accountId, recordingUri);
  try {
    insertFormCheck(db, {
      ...measurement,
      id,
      createdAt: clock.now(),
      date: getToday(clock),
      clipName,
    });
  } catch (error) {
    clipFiles.deleteClip(accountId, clipName);
    throw error;
  }
  return id;
}
