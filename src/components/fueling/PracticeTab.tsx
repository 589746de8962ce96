import { useNavigation } from '@react-navigation/native';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';

import { GutTrainingCard } from './GutTrainingCard';
import { PracticeLogs } from './PracticeLogs';
import { Banner } from '@/components/shared/Banner';
import { ListRow } from '@/components/shared/ListRow';
import { ListSection } from '@/components/shared/ListSection';
import { sessionColors } from '@/constants/theme';
import { findPracticeNote } from '@/domain/fueling/practice';
import { isOpenRun } from '@/domain/plan/planSelectors';
import { useTextContext } from '@/hooks/useTextContext';
import { describePracticeNote } from '@/i18n/describeFueling';
import { describeDay } from '@/i18n/describeSession';
import type { Fueling } from '@/services/fueling/readFueling';
import type { Training } from '@/services/plan/readTraining';

interface PracticeTabProps {
  training: Training;
  fueling: Fueling;
}

export function PracticeTab({ training, fueling }: PracticeTabProps): ReactElement {
  const { t } = useTextContext();
  return (
    <>
      <GutTrainingCard fueling={fueling} />
      <NextPracticeRow training={training} fueling={fueling} />
      <PracticeLogs
        unloggedRuns={fueling.unloggedRuns}
        emptyState={<Banner message={t('fueling.practice.empty')} />}
      />
    </>
  );
}

function NextPracticeRow({ training, fueling }: PracticeTabProps): ReactElement | null {
  const text = useTextContext();
  const navigation = useNavigation();
  const { practiceContext } = fueling;
  const session = training.plan.sessions.find(
    (candidate) => isOpenRun(candidate) && findPracticeNote(candidate, practiceContext),
  );
  const note = session && findPracticeNote(session, practiceContext);
  if (!note) return null;
  const { date } = session;
  return (
    <ListSection>
      <ListRow
        icon={Zap}
        iconColor={sessionColors.long}
        title={text.t('fueling.practice.next', { day: describeDay(date, training.today, text) })}
        subtitle={describePracticeNote(note, text).title}
        onPress={() => navigation.navigate('SessionDetail', { date })}
      />
    </ListSection>
  );
}
