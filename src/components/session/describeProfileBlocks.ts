import { getStepPaceRange } from '@/domain/fitness/paces';
import type { PaceGuide } from '@/domain/fitness/types';
import { isWorkStep } from '@/domain/today/workoutShape';
import type { Workout } from '@/domain/workouts/types';
import {
  describeWorkoutSteps,
  type StepDescription,
  type TextContext,
} from '@/i18n/describeWorkout';

interface ProfileBlockText {
  /** `2 km easy` or `5 × 800 m fast` */
  title: string;
  /** The pace and the recovery, where the block has them: `4:30–4:40`, `400 m jog` */
  details: string[];
  isWork: boolean;
}

function describeStep(step: StepDescription, isWork: boolean, text: TextContext): string {
  const { kind, amount, label } = step;
  if (isWork || kind === 'walk') {
    return `${amount} ${label.toLocaleLowerCase(text.formatter.language)}`;
  }
  return text.t(kind === 'recovery' ? 'today.profile.jog' : 'today.profile.easy', { amount });
}

export function describeProfileBlocks(
  workout: Workout,
  paces: PaceGuide | null,
  text: TextContext,
): ProfileBlockText[] {
  return describeWorkoutSteps(workout, paces, text).flatMap(({ repeatCount, steps }, index) => {
    const [main, recovery] = steps;
    const mainStep = workout.blocks[index]?.steps[0];
    if (!main || !mainStep) return [];

    const isWork = isWorkStep(mainStep);
    const title = describeStep(main, isWork, text);
    const range = paces && main.hasPace && getStepPaceRange(mainStep, paces);
    const details = [
      range && text.formatter.formatPaceRange(range.fastSecPerKm, range.slowSecPerKm),
      recovery && describeStep(recovery, false, text),
    ];
    return {
      title: repeatCount > 1 ? `${repeatCount} × ${title}` : title,
      details: details.filter((detail) => typeof detail === 'string'),
      isWork,
    };
  });
}
