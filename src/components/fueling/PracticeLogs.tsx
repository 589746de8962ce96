import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { getGutColor } from './appearance';
import { FuelLogSheet } from './FuelLogSheet';
import { PracticeChart } from './PracticeChart';
import { Button } from '@/components/shared/Button';
import { Chip } from '@/components/shared/Chip';
import { ListRow } from '@/components/shared/ListRow';
import { ListSection } from '@/components/shared/ListSection';
import { colors } from '@/constants/theme';
import { GUT_TRAINING_LOG_COUNT } from '@/domain/fueling/carbRate';
import { computeIntake } from '@/domain/fueling/intake';
import type { FuelLog, PracticeRun } from '@/domain/fueling/types';
import { useFuelLogHistory } from '@/hooks/useFuelLogHistory';
import { useTextContext } from '@/hooks/useTextContext';
import { describeGutScore, describeQuantity } from '@/i18n/describeFueling';

interface PracticeLogsProps {
  unloggedRuns: PracticeRun[];
  emptyState: ReactElement;
}

/** The chart, the latest long runs that still need a log, and the history. */
export function PracticeLogs({ unloggedRuns, emptyState }: PracticeLogsProps): ReactElement {
  const { t, formatter } = useTextContext();
  const { logs, hasMore, loadMore } = useFuelLogHistory();
  const [openRun, setOpenRun] = useState<PracticeRun | FuelLog | null>(null);
  // A log of an older run would not be among those that decide the race plan.
  const oldestCountedDate = logs[GUT_TRAINING_LOG_COUNT - 1]?.date ?? '';
  const dueRuns = unloggedRuns
    .filter(({ date }) => date > oldestCountedDate)
    .slice(0, GUT_TRAINING_LOG_COUNT);
  return (
    <>
      <PracticeChart logs={logs} />
      {dueRuns.length > 0 && (
        <ListSection title={t('fueling.practice.unlogged')}>
          {dueRuns.map((run) => (
            <ListRow
              key={run.date}
              icon={Plus}
              iconColor={colors.accent}
              title={formatter.formatDate(run.date, 'weekdayDayMonth')}
              value={formatter.formatDuration(run.durationSec)}
              onPress={() => setOpenRun(run)}
            />
          ))}
        </ListSection>
      )}
      {logs.length > 0 && (
        <ListSection title={t('fueling.practice.history')}>
          {logs.map((log) => (
            <FuelLogRow key={log.date} log={log} onPress={() => setOpenRun(log)} />
          ))}
        </ListSection>
      )}
      {logs.length === 0 && dueRuns.length === 0 && emptyState}
      {hasMore && <Button label={t('fueling.practice.older')} variant="ghost" onPress={loadMore} />}
      <FuelLogSheet run={openRun} onClose={() => setOpenRun(null)} />
    </>
  );
}

function FuelLogRow({ log, onPress }: { log: FuelLog; onPress: () => void }): ReactElement {
  const text = useTextContext();
  const { t, formatter } = text;
  return (
    <ListRow
      title={describeQuantity(computeIntake(log).carbRateGPerHour, 'gramsPerHour', text)}
      subtitle={t('fueling.log.run', {
        date: formatter.formatDate(log.date, 'dayMonth'),
        duration: formatter.formatDuration(log.durationSec),
      })}
      trailing={<Chip label={describeGutScore(log.gutScore, text)} color={getGutColor(log)} />}
      onPress={onPress}
    />
  );
}
