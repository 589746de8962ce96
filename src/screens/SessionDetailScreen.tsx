import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';

import { SessionFuelLog } from '@/components/fueling/SessionFuelLog';
import { LinkCandidates } from '@/components/sessionDetail/LinkCandidates';
import { MatchedRuns } from '@/components/sessionDetail/MatchedRuns';
import { SessionActions } from '@/components/sessionDetail/SessionActions';
import { SessionChangeCard } from '@/components/sessionDetail/SessionChangeCard';
import { SessionOverview } from '@/components/sessionDetail/SessionOverview';
import { WorkoutSteps } from '@/components/sessionDetail/WorkoutSteps';
import { EmptyState } from '@/components/shared/EmptyState';
import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import { findSession } from '@/domain/plan/planSelectors';
import { useTextContext } from '@/hooks/useTextContext';
import { useTrainingAsPrescribed } from '@/hooks/useTrainingAsPrescribed';
import type { RootStackParamList } from '@/types/navigation';

export function SessionDetailScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootStackParamList, 'SessionDetail'>): ReactElement {
  const { t, formatter } = useTextContext();
  const { date } = route.params;
  const training = useTrainingAsPrescribed(date);
  const session = training && findSession(training.plan, date);

  return (
    <Screen header={<StackHeader title={formatter.formatDate(date, 'weekdayDayMonth')} />}>
      {session ? (
        <>
          <SessionOverview session={session} training={training} />
          <SessionChangeCard session={session} />
          <MatchedRuns session={session} training={training} />
          <SessionFuelLog session={session} training={training} />
          <LinkCandidates session={session} training={training} />
          <WorkoutSteps session={session} paces={training.paces} />
          <SessionActions session={session} training={training} />
        </>
      ) : (
        <EmptyState
          icon={CalendarOff}
          title={t('session.notFound.title')}
          message={t('session.notFound.message')}
          action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}
