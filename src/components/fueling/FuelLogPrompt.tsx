import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactElement } from 'react';

import { FuelLogSheet } from './FuelLogSheet';
import { Banner } from '@/components/shared/Banner';
import { isPromptDue } from '@/domain/fueling/practice';
import type { PracticeRun } from '@/domain/fueling/types';
import { useDismissedNoticeIds, useDismissNotice } from '@/hooks/useDismissedNotices';
import { useFueling } from '@/hooks/useFueling';
import { useTextContext } from '@/hooks/useTextContext';
import { describeDay } from '@/i18n/describeSession';
import type { Training } from '@/services/plan/readTraining';

function getNoticeId({ sessionId }: PracticeRun): string {
  return `fuelLog:${sessionId}`;
}

/** Asks on Today about a recent long run that has no fuel log. */
export function FuelLogPrompt({ training }: { training: Training }): ReactElement {
  const text = useTextContext();
  const { t } = text;
  const { today } = training;
  const dismissNotice = useDismissNotice();
  const dismissedIds = useDismissedNoticeIds();
  const [openRun, setOpenRun] = useState<PracticeRun | null>(null);
  const run = useFueling(training).unloggedRuns.find(
    (candidate) => isPromptDue(candidate, today) && !dismissedIds.includes(getNoticeId(candidate)),
  );
  return (
    <>
      {run && (
        <Banner
          tone="success"
          icon={Zap}
          title={t('fueling.log.title')}
          message={t('fueling.log.prompt', { day: describeDay(run.date, today, text) })}
          action={{ label: t('fueling.log.add'), onPress: () => setOpenRun(run) }}
          onDismiss={() => dismissNotice(getNoticeId(run))}
        />
      )}
      <FuelLogSheet run={openRun} onClose={() => setOpenRun(null)} />
    </>
  );
}
