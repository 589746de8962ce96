import { useQueryClient } from '@tanstack/react-query';
import { type RefObject, useEffect, useRef, useState } from 'react';

import { useAccountServices } from './useAccountServices';
import { refreshLocalQueries } from './useLocalQuery';
import { MS_PER_SECOND } from '@/domain/calendar/localDate';
import { CLIP_DURATION_SEC } from '@/domain/form/clip';
import { type FormCheckRefusal, recordFormCheck } from '@/services/formCheck/recordFormCheck';
import type { CameraRecorder } from '@/types/camera';

export const COUNTDOWN_SEC = 10;

export type CaptureFailure = FormCheckRefusal | 'cameraUnavailable' | 'processingFailed';

export type CameraPhase = { name: 'framing' } | { name: 'countdown' | 'recording'; endsAt: number };

type CapturePhase =
  | CameraPhase
  | { name: 'analyzing'; progress: number }
  | { name: 'failed'; failure: CaptureFailure };

interface FormCapture {
  phase: CapturePhase;
  recorderRef: RefObject<CameraRecorder | null>;
  startCountdown: () => void;
  /** Cancels whatever is running and returns to framing. */
  reset: () => void;
  reportCameraError: () => void;
}

export function useFormCapture(onSaved: (formCheckId: string) => void): FormCapture {
  const services = useAccountServices();
  const queryClient = useQueryClient();
  const [phase, setPhase] = useState<CapturePhase>({ name: 'framing' });
  const recorderRef = useRef<CameraRecorder>(null);
  const attemptRef = useRef<AbortController>(null);
  useEffect(() => () => attemptRef.current?.abort(), []);

  function startTimedPhase(name: 'countdown' | 'recording', durationSec: number): void {
    setPhase({ name, endsAt: services.clock.now() + durationSec * MS_PER_SECOND });
  }

  function endAttempt(nextPhase: CapturePhase): void {
    attemptRef.current?.abort();
    setPhase(nextPhase);
  }

  function reportFailure(failure: CaptureFailure): void {
    endAttempt({ name: 'failed', failure });
  }

  async function recordClip(signal: AbortSignal): Promise<void> {
    if (!recorderRef.current) return reportFailure('cameraUnavailable');
    startTimedPhase('recording', CLIP_DURATION_SEC);
    const outcome = await recordFormCheck(services, recorderRef.current, {
      signal,
      onProgress: (progress) => setPhase({ name: 'analyzing', progress }),
    }).catch(() => null);
    if (outcome?.status === 'saved') await refreshLocalQueries(queryClient);
    if (signal.aborted) return;
    if (outcome === null) reportFailure('processingFailed');
    else if (outcome.status === 'refused') reportFailure(outcome.reason);
    else if (outcome.status === 'saved') onSaved(outcome.formCheckId);
  }

  function startCountdown(): void {
    attemptRef.current?.abort();
    attemptRef.current = new AbortController();
    const { signal } = attemptRef.current;
    const timer = setTimeout(() => void recordClip(signal), COUNTDOWN_SEC * MS_PER_SECOND);
    signal.addEventListener('abort', () => clearTimeout(timer));
    startTimedPhase('countdown', COUNTDOWN_SEC);
  }

  return {
    phase,
    recorderRef,
    startCountdown,
    reset: () => endAttempt({ name: 'framing' }),
    reportCameraError: () => reportFailure('cameraUnavailable'),
  };
}
