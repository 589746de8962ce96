import type { ContactDifference } from './symmetry';
import type { FormTip } from './types';

const LOW_CADENCE = 165;
/** A runner can adopt a change of about 5 % without losing economy. */
const CADENCE_INCREASE_RATIO = 1.05;
/** About 10 cm for a runner of 1.70 m. */
const HIGH_BOUNCE_PCT = 6;
const UNEVEN_CONTACT_PCT = 10;
/** A wider margin means that tracking errors dominate the estimate. */
const MAX_TIP_MARGIN_PCT = 15;

type TipInputs = { cadence: number; bouncePct: number; contact: ContactDifference };

export function selectTips({ cadence, bouncePct, contact }: TipInputs): FormTip[] {
  const targetCadence = Math.round(cadence * CADENCE_INCREASE_RATIO);
  const tips: FormTip[] = [
    cadence < LOW_CADENCE
      ? { key: 'raiseCadence', cadence, targetCadence }
      : { key: 'keepCadence', cadence },
    { key: bouncePct > HIGH_BOUNCE_PCT ? 'reduceBounce' : 'keepBounce', bouncePct },
  ];
  const { differencePct, marginPct } = contact;
  if (marginPct <= MAX_TIP_MARGIN_PCT && differencePct > Math.max(marginPct, UNEVEN_CONTACT_PCT)) {
    tips.push({ key: 'unevenContact', differencePct });
  }
  return tips;
}
