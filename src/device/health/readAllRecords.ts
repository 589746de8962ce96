import type * as HealthConnect from 'react-native-health-connect';

import type { TimeInterval } from '@/domain/readiness/types';

export function toTimeRangeFilter({
  startMs,
  endMs,
}: TimeInterval): HealthConnect.ReadRecordsOptions['timeRangeFilter'] {
  const startTime = new Date(startMs).toISOString();
  return { operator: 'between', startTime, endTime: new Date(endMs).toISOString() };
}

/** Reads every page of one Health Connect record type, oldest first. */
export async function readAllRecords<Type extends HealthConnect.RecordType>(
  healthConnect: Pick<typeof HealthConnect, 'readRecords'>,
  type: Type,
  interval: TimeInterval,
  dataOrigin?: string,
): Promise<HealthConnect.RecordResult<Type>[]> {
  const records: HealthConnect.RecordResult<Type>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await healthConnect.readRecords(type, {
      timeRangeFilter: toTimeRangeFilter(interval),
      ...(dataOrigin ? { dataOriginFilter: [dataOrigin] } : {}),
      ...(pageToken ? { pageToken } : {}),
    });
    records.push(...page.records);
    // Android 13 and earlier mark the last page with an empty string.
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}
