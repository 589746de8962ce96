import { useMemo } from 'react';

import { useLocalQuery } from './useLocalQuery';
import { deriveFueling, readFuelingRecords, type Fueling } from '@/services/fueling/readFueling';
import type { Training } from '@/services/plan/readTraining';

export function useFueling(training: Training): Fueling {
  const { race } = training;
  const records = useLocalQuery(['fueling', race.id], (services) =>
    readFuelingRecords(services, race),
  );
  return useMemo(() => deriveFueling(training, records), [training, records]);
}
