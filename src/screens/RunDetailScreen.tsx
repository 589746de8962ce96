import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Footprints from 'lucide-react-native/icons/footprints';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { CoachNoteCard } from '@/components/coach/CoachNoteCard';
import { LockedCoachCard } from '@/components/coach/LockedCoachCard';
import { BestEffortsCard } from '@/components/runDetail/BestEffortsCard';
import { MatchedSessionCard } from '@/components/runDetail/MatchedSessionCard';
import { RunActions } from '@/components/runDetail/RunActions';
import { RunHero } from '@/components/runDetail/RunHero';
import { SplitsCard } from '@/components/runDetail/SplitsCard';
import { getRunTitle } from '@/components/runs/getRunTitle';
import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { IconButton } from '@/components/shared/IconButton';
import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import { sessionColors } from '@/constants/theme';
import { useIsPro } from '@/hooks/useIsPro';
import { useRunOverview } from '@/hooks/useRunOverview';
import { useTextContext } from '@/hooks/useTextContext';
import { describeWorkoutName } from '@/i18n/describeWorkout';
import type { RootStackParamList } from '@/types/navigation';

export function RunDetailScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootStackParamList, 'RunDetail'>): ReactElement {
  const text = useTextContext();
  const { t } = text;
  const { runId } = route.params;
  const isPro = useIsPro();
  const { overview, deleteAndLeave } = useRunOverview(runId);

  if (!overview) {
    return (
      <Screen header={<StackHeader />}>
        <EmptyState
          icon={Footprints}
          title={t('runDetail.notFound.title')}
          message={t('runDetail.notFound.message')}
          action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  const { run, match, efforts } = overview;
  const title = match ? describeWorkoutName(match.session.workout, text) : getRunTitle(run, t);
  // The accent marks the fastest split, so a race cannot use it for the other bars.
  const barType = match && match.session.type !== 'race' ? match.session.type : 'long';
  const shareAction = {
    icon: Share,
    label: t('runDetail.share'),
    onPress: () => navigation.navigate('ShareCard', { runId }),
  };
  return (
    <Screen header={<StackHeader title={title} action={<IconButton {...shareAction} />} />}>
      <RunHero run={run} />
      {isPro && <CoachNoteCard runId={runId} />}
      <SplitsCard run={run} color={sessionColors[barType]} />
      {!isPro && <LockedCoachCard />}
      <BestEffortsCard efforts={efforts} isExcluded={run.isExcludedFromBests} />
      {match && <MatchedSessionCard {...match} />}
      <Button {...shareAction} />
      <RunActions run={run} onDelete={deleteAndLeave} />
    </Screen>
  );
}
