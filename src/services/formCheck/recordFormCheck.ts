import type { AccountServices } from '../appServices';
import { type AnalysisOptions, analyzeClip } from './analyzeClip';
import { saveFormCheck } from './saveFormCheck';
import { CLIP_DURATION_SEC, isCompleteClip } from '@/domain/form/clip';
import type { FormRefusalReason } from '@/domain/form/types';
import type { CameraRecorder } from '@/types/camera';

export type FormCheckRefusal = FormRefusalReason | 'interrupted';

export type FormCheckOutcome =
  | { status: 'saved'; formCheckId: string }
  | { status: 'refused'; reason: FormCheckRefusal }
  | { status: 'cancelled' };

type Services = Pick<
  AccountServices,
  'db' | 'clock' | 'createId' | 'accountId' | 'clipFiles' | 'frameSampler'
>;

const CANCELLED = { status: 'cancelled' } as const;
const INTERRUPTED = { status: 'refused', reason: 'interrupted' } as const;

/** Records, analyses and saves one clip. Unless the check is saved, no file remains. */
export async function recordFormCheck(
  services: Services,
  recorder: CameraRecorder,
  options: AnalysisOptions,
): Promise<FormCheckOutcome> {
  try {
    const recordingUri = await recordClip(recorder, options.signal);
    if (options.signal.aborted) return CANCELLED;
    if (recordingUri === null) return INTERRUPTED;
    options.onProgress(0);
    return await analyzeAndSaveClip(services, recordingUri, options);
  } finally {
    services.clipFiles.deleteRecordings();
  }
}

/** Returns null when the camera gives no file. */
async function recordClip(recorder: CameraRecorder, signal: AbortSignal): Promise<string | null> {
  signal.addEventListener('abort', recorder.stop);
  const recordingUri = await recorder.record(CLIP_DURATION_SEC).catch(() => null);
  signal.removeEventListener('abort', recorder.stop);
  return recordingUri;
}

async function analyzeAndSaveClip(
  services: Services,
  recordingUri: string,
  options: AnalysisOptions,
): Promise<FormCheckOutcome> {
  const clip = await services.frameSampler.openClip(recordingUri);
  if (!isCompleteClip(clip.durationSec)) {
    clip.close();
    return INTERRUPTED;
  }
  const analysis = await analyzeClip(clip, options).finally(clip.close);
  if (analysis === null) return CANCELLED;
  if (analysis.status === 'refused') return analysis;
  return { status: 'saved', formCheckId: await saveFormCheck(services, recordingUri, analysis) };
}
