import type { NightSamples, TimeInterval } from '@/domain/readiness/types';

export interface NightReader {
  /** Reads the samples that overlap `range`. A type without read access comes back empty. */
  readNightSamples(range: TimeInterval): Promise<NightSamples>;
}
