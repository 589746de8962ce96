import { openRuns } from '../navigationSteps';
import {
  advanceTimers,
  installClock,
  press,
  pressDevActions,
  waitForText,
  type Step,
  type ShotGroup,
} from '../steps';
import { CLIP_DURATION_SEC } from '@/domain/form/clip';

const COUNTDOWN_SEC = 10;
const openFormCheck = press('formCheck.title');
const startCountdown = press('formCheck.capture.start');
const waitForRecording = waitForText('formCheck.capture.recording');
const finishRecording = advanceTimers(CLIP_DURATION_SEC);
const openCamera = [
  installClock,
  pressDevActions('Camera granted', 'dim'),
  openRuns,
  openFormCheck,
  press('formCheck.guide.open'),
];

/** Leaves a failure screen and films again, after the dev menu's action `devActionLabel`. */
function retryCapture(devActionLabel: string): Step[] {
  return [
    pressDevActions(devActionLabel),
    press('common.retry'),
    startCountdown,
    advanceTimers(COUNTDOWN_SEC),
    waitForRecording,
    finishRecording,
  ];
}

export const formCheckShots: ShotGroup = {
  'form-checks': {
    'form-check': [openRuns, openFormCheck],
    'form-result': [press(/^1\d\d /)],
    'form-result-delete-sheet': [press('formCheck.result.delete')],
  },
  'form-clip-missing': { 'form-result-no-clip': [openRuns, openFormCheck, press(/^1\d\d /)] },
  'camera-denied': {
    'form-check-denied': [openRuns, openFormCheck],
    'form-check-guide': [pressDevActions('Camera granted')],
    'form-capture': [press('formCheck.guide.open')],
  },

  'coach-runs': {
    'form-capture-countdown': [...openCamera, startCountdown],
    'form-capture-recording': [waitForRecording],
    'form-capture-poor-light': [
      finishRecording,
      waitForText('formCheck.failure.poorLight.message'),
    ],
    'form-capture-no-runner': [
      ...retryCapture('empty'),
      waitForText('formCheck.failure.noRunner.message'),
    ],
    'form-capture-moving-camera': [
      ...retryCapture('shaky'),
      waitForText('formCheck.failure.movingCamera.message'),
    ],
    'form-capture-few-steps': [
      ...retryCapture('walking'),
      waitForText('formCheck.failure.tooFewSteps.message'),
    ],
    'form-capture-read-failure': [
      ...retryCapture('Clip read fails'),
      waitForText('formCheck.failure.processingFailed.message'),
    ],
    'form-capture-analysis': [
      ...retryCapture('Clip read hangs'),
      waitForText('formCheck.analysis.title'),
    ],
    'form-capture-interrupted': [
      pressDevActions('interrupted'),
      press('common.cancel'),
      startCountdown,
      advanceTimers(COUNTDOWN_SEC),
      waitForText('formCheck.failure.interrupted.message'),
    ],
    'form-capture-unavailable': [pressDevActions('Camera start fails'), press('common.retry')],
  },
  'today-easy-10k': {
    'form-capture-landscape': openCamera,
    'form-capture-countdown-landscape': [startCountdown],
    'form-capture-recording-landscape': [waitForRecording],
    'form-capture-poor-light-landscape': [
      finishRecording,
      waitForText('formCheck.failure.poorLight.message'),
    ],
    'form-capture-analysis-landscape': [
      ...retryCapture('Clip read hangs'),
      waitForText('formCheck.analysis.title'),
    ],
  },
};
