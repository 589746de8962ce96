import type { ShotGroup } from '../steps';
import { accountShots } from './accountShots';
import { formCheckShots } from './formCheckShots';
import { fuelingShots } from './fuelingShots';
import { planShots } from './planShots';
import { runShots } from './runShots';
import { todayShots } from './todayShots';

/** A scenario belongs to one group only. */
export const SHOTS: ShotGroup = {
  ...accountShots,
  ...formCheckShots,
  ...fuelingShots,
  ...planShots,
  ...runShots,
  ...todayShots,
};
