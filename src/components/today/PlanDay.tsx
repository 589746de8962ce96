import type { ReactElement } from 'react';

import { DayActions } from './DayActions';
import { DayCard } from './DayCard';
import { NoticeCard } from './NoticeCard';
import { WeekStrip } from './WeekStrip';
import { FuelLogPrompt } from '@/components/fueling/FuelLogPrompt';
import { RaceWeekRow } from '@/components/fueling/RaceWeekRow';
import { ReadinessBadge } from '@/components/readiness/ReadinessBadge';
import { rankNotices } from '@/domain/today/notices';
import type { PlanDayState } from '@/domain/today/types';
import { useDismissedNoticeIds } from '@/hooks/useDismissedNotices';
import type { Training } from '@/services/plan/readTraining';

interface PlanDayProps {
  day: PlanDayState;
  training: Training;
}

export function PlanDay({ day, training }: PlanDayProps): ReactElement {
  const dismissedIds = useDismissedNoticeIds();
  const { primary, secondary } = rankNotices(training, day, dismissedIds);
  return (
    <>
      <ReadinessBadge />
      {primary && <NoticeCard notice={primary} />}
      <DayCard day={day} training={training} />
      <RaceWeekRow training={training} />
      <FuelLogPrompt training={training} />
      <DayActions day={day} training={training} />
      {secondary.map((notice) => (
        <NoticeCard key={notice.id} notice={notice} />
      ))}
      <WeekStrip day={day} />
    </>
  );
}
