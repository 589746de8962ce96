import { goBack, openLatestRun, openProgress, openRuns } from '../navigationSteps';
import {
  choosePhoto,
  fillField,
  press,
  pressDevActions,
  waitForText,
  type ShotGroup,
} from '../steps';

export const runShots: ShotGroup = {
  'health-read-failure': { 'runs-read-failure': [openRuns] },
  'health-slow-import': {
    'runs-import-progress': [
      openRuns,
      press('runs.health.notAsked.action'),
      waitForText('runs.health.importing.progress_other'),
    ],
  },
  'health-denied': {
    'runs-denied': [openRuns],
    'run-form': [press('runs.addRun')],
    'run-form-errors': [fillField('runs.form.distance', '0'), press('runs.form.save')],
    'run-form-date-sheet': [press('runs.form.date')],
  },
  'share-marathon': {
    'run-detail-race': [openRuns, openLatestRun],
    'share-classic': [press('runDetail.share'), press('share.variants.classic')],
    'share-sticker-empty': [press('share.variants.sticker')],
    'share-sticker': [choosePhoto],
    'share-photo-denied-sheet': [pressDevActions('denied'), press('share.photo.change')],
  },
  'five-years': { 'progress-five-years': [openProgress] },

  'health-not-connected': { 'runs-not-connected': [openRuns] },
  'runs-history': {
    'run-not-found': [
      openRuns,
      openLatestRun,
      pressDevActions('Delete latest run', '+1 d'),
      waitForText('runDetail.notFound.title'),
    ],
    'run-duplicate-sheet': [
      goBack,
      pressDevActions('Run 5 km'),
      press('runs.addRun'),
      fillField('runs.form.distance', '5'),
      fillField('runs.form.duration', '30'),
      press('runs.form.save'),
      waitForText('runs.form.duplicate.title'),
    ],
  },
  'readiness-easy': { 'run-form-estimate': [press('today.card.didIt')] },
  'health-unavailable': { 'runs-unavailable': [openRuns] },
  'progress-first-run': {
    'progress-first-run': [openProgress],
    'run-detail-manual': [openRuns, openLatestRun],
    'run-form-edit': [press('runDetail.edit')],
  },
  'progress-long-break': { 'progress-long-break': [openProgress] },
};
