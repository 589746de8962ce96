import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Moon from 'lucide-react-native/icons/moon';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { CardHero } from './CardHero';
import { DayCardHeader } from './DayCardHeader';
import { DayReason } from './DayReason';
import { NextRunRow } from './NextRunRow';
import { RunDayCard } from './RunDayCard';
import { RunStats } from '@/components/session/RunStats';
import { SessionHero } from '@/components/session/SessionHero';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Divider } from '@/components/shared/Divider';
import { HeroNumber } from '@/components/shared/HeroNumber';
import { Touchable } from '@/components/shared/Touchable';
import { colors, sessionColors } from '@/constants/theme';
import type { PlanDayState, CombinedRunTotals } from '@/domain/today/types';
import { usePlanAction } from '@/hooks/usePlanAction';
import { useTextContext } from '@/hooks/useTextContext';
import { describePrescription } from '@/i18n/describeSession';
import type { Training } from '@/services/plan/readTraining';

interface DayCardProps {
  day: PlanDayState;
  training: Training;
}

/** Answers "what do I run today, and why", or what is next where there is nothing left to run. */
export function DayCard({ day, training }: DayCardProps): ReactElement {
  if (day.kind === 'run') return <RunDayCard day={day} training={training} />;
  return (
    <Card tint={day.kind === 'done' ? colors.accent : sessionColors.rest}>
      <DayCardHeader day={day} />
      {day.kind === 'rest' && <RestContent day={day} />}
      {day.kind === 'skipped' && <SkippedContent day={day} training={training} />}
      {day.run && <DoneContent day={day} run={day.run} />}
      {/* While the runner recovers, the date of the next run is not known. */}
      {day.nextSession && !day.isRecovering && (
        <>
          <Divider />
          <NextRunRow session={day.nextSession} />
        </>
      )}
    </Card>
  );
}

function RestContent({ day }: { day: PlanDayState }): ReactElement {
  return (
    <>
      <CardHero icon={Moon} color={sessionColors.rest}>
        <SessionHero session={day.session} />
      </CardHero>
      <DayReason day={day} />
    </>
  );
}

function SkippedContent({ day, training }: DayCardProps): ReactElement {
  const text = useTextContext();
  const { undo } = usePlanAction();
  const { session } = day;
  const skipEdit = training.edits.find(
    (edit) => edit.kind === 'skip' && edit.date === session.date,
  );
  return (
    <>
      <CardHero icon={SkipForward} color={colors.secondary}>
        <AppText variant="title" color={colors.muted} isStruck>
          {describePrescription(session, text)}
        </AppText>
      </CardHero>
      <AppText>{text.t('today.card.skipped')}</AppText>
      {skipEdit && (
        <Button
          label={text.t('today.card.undoSkip')}
          icon={Undo2}
          variant="secondary"
          size="small"
          onPress={() => undo(skipEdit)}
        />
      )}
    </>
  );
}

function DoneContent({ day, run }: { day: PlanDayState; run: CombinedRunTotals }): ReactElement {
  const text = useTextContext();
  const { t, formatter } = text;
  const navigation = useNavigation();
  const { session } = day;
  return (
    <>
      <Touchable onPress={() => navigation.navigate('SessionDetail', { date: session.date })}>
        <CardHero icon={Check} color={colors.accent} hasGlow>
          <HeroNumber
            value={formatter.formatDistanceValue(run.distanceKm)}
            unit={formatter.unitLabel}
          />
          <AppText variant="bodySmall">
            {t('today.card.planned', { session: describePrescription(session, text) })}
          </AppText>
        </CardHero>
      </Touchable>
      <RunStats run={run} />
    </>
  );
}
