export type FrameSize = { width: number; height: number };

/** `pixels` holds `width` × `height` luma values (0-255), row by row from the top left. */
export type GrayFrame = FrameSize & { pixels: Uint8Array };

export type FormTip =
  | { key: 'raiseCadence'; cadence: number; targetCadence: number }
  | { key: 'keepCadence'; cadence: number }
  /** `bouncePct` is the head's vertical travel in one step, as a percentage of body height. */
  | { key: 'reduceBounce'; bouncePct: number }
  | { key: 'keepBounce'; bouncePct: number }
  | { key: 'unevenContact'; differencePct: number };

export type FormMeasurement = {
  /** Steps per minute. */
  cadence: number;
  /** 100 minus the left/right ground-contact time difference in percent. An estimate. */
  symmetryPct: number;
  symmetryMarginPct: number;
  stepCount: number;
  tips: FormTip[];
};

export type FormRefusalReason = 'poorLight' | 'noRunner' | 'movingCamera' | 'tooFewSteps';

export type FormAnalysis =
  ({ status: 'measured' } & FormMeasurement) | { status: 'refused'; reason: FormRefusalReason };

export type FormAnalyzer = {
  /** The times to sample, in call order: a few background frames, then the whole clip. */
  sampleTimesSec: readonly number[];
  /** Takes the frame at the next entry of `sampleTimesSec`. All frames must have one size. */
  addFrame: (frame: GrayFrame) => void;
  /** Call once every frame has been added. */
  computeResult: () => FormAnalysis;
};
