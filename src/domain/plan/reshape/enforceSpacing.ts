import { isHardType } from '../planSelectors';
import { toEasySlot } from '../slots';
import { limitDay, type DayState } from './dayState';

/**
 * Eases one of two demanding days in a row. A move is validated when it is made, but a late run can
 * later bring back a hard session that a lighter week had turned easy.
 */
export function enforceSpacing(days: readonly DayState[], dayBefore: DayState | undefined): void {
  days.forEach((state, index) => {
    const previous = days[index - 1] ?? dayBefore;
    if (!previous || !isDemanding(previous) || !isDemanding(state)) return;
    const easedState = state.current.type === 'long' && index > 0 ? previous : state;
    limitDay(easedState, toEasySlot(easedState.planned), 'spacing');
  });
}

function isDemanding({ current }: DayState): boolean {
  return current.type === 'long' || isHardType(current.type);
}
