import { press, selectTab, type Step } from './steps';

export const goBack: Step = press('common.back');
export const openSettings: Step = press('common.settings');
export const openPlan: Step = selectTab('common.tabs.plan');
export const openRuns: Step = selectTab('common.tabs.runs');
export const openFueling: Step = selectTab('common.tabs.fueling');
export const openProgress: Step = selectTab('common.tabs.progress');
export const openPlanMenu: Step = press('plan.menu.title');
export const openReadiness: Step = press('readiness.badgeLabel');
export const openLatestRun: Step = press(/ 2027.* km, /);
export const openWatch: Step = press('settings.health.watchView');
