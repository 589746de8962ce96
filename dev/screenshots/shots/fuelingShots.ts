import { openFueling } from '../navigationSteps';
import { closeSheet, press, selectTab, type ShotGroup } from '../steps';

export const fuelingShots: ShotGroup = {
  'fueling-prompt': {
    'fueling-log-sheet': [press('fueling.log.add')],
    'fueling-practice': [closeSheet, openFueling, selectTab('fueling.tabs.practice')],
  },
  'fueling-carb-load': { 'fueling-carb-load': [openFueling, selectTab('fueling.tabs.carbLoad')] },
  'fueling-5k': {
    'fueling-5k': [openFueling],
    'fueling-5k-carb-load': [selectTab('fueling.tabs.carbLoad')],
    'fueling-5k-practice': [selectTab('fueling.tabs.practice')],
  },
  'fueling-no-weight': {
    'fueling-no-weight': [openFueling, selectTab('fueling.tabs.carbLoad')],
    'fueling-weight-sheet': [press('fueling.noWeight.action')],
  },

  'fueling-caffeine': {
    'fueling-caffeine': [openFueling],
    'fueling-share-sheet': [press('fueling.plan.share')],
  },
  'fueling-unlocked': { 'fueling-unlocked': [openFueling, selectTab('fueling.tabs.practice')] },
  'fueling-upset': {
    'fueling-upset': [openFueling, selectTab('fueling.tabs.practice')],
    'fueling-log-edit-sheet': [press(/^\d+\sg\//)],
    'fueling-log-delete-sheet': [press('fueling.log.delete')],
  },
};
