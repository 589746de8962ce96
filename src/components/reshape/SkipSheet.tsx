import { useState, type ReactElement } from 'react';

import { ActionPreviewSheet } from './ActionPreviewSheet';
import { AppText } from '@/components/shared/AppText';
import { OptionCard } from '@/components/shared/OptionCard';
import { OptionGroup } from '@/components/shared/OptionGroup';
import type { LocalDate } from '@/domain/calendar/localDate';
import { listMoveTargets } from '@/domain/plan/edits/moves';
import type { Session } from '@/domain/plan/types';
import { useTextContext } from '@/hooks/useTextContext';
import type { Training } from '@/services/plan/readTraining';

interface SkipSheetProps {
  isOpen: boolean;
  onClose: () => void;
  training: Training;
  session: Session;
}

function listFreeDates({ race, plan, today }: Training, date: LocalDate): LocalDate[] {
  return listMoveTargets(race, plan, date, today)
    .filter(({ session, refusal }) => refusal === null && session.type === 'rest')
    .map(({ session }) => session.date);
}

/** Offers to move `session` to a free day of its week, before offering to drop it. */
export function SkipSheet({ isOpen, onClose, training, session }: SkipSheetProps): ReactElement {
  const { t, formatter } = useTextContext();
  const { date } = session;
  const [freeDates, setFreeDates] = useState<LocalDate[]>([]);
  const [toDate, setToDate] = useState<LocalDate | null>(null);
  const [wasOpen, setWasOpen] = useState(false);

  // The choices are fixed on opening, so that they do not change while the sheet closes on a new plan.
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) {
      const dates = listFreeDates(training, date);
      setFreeDates(dates);
      setToDate(dates[0] ?? null);
    }
  }

  const title = t(date === training.today ? 'today.skip.title' : 'today.skip.laterTitle');
  return (
    <ActionPreviewSheet
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      action={toDate ? { kind: 'move', date, toDate } : { kind: 'skip', date }}
      confirmLabel={t(toDate ? 'today.skip.confirmMove' : 'today.skip.confirmSkip')}
      reassurance={toDate ? t('today.skip.moveReassurance') : undefined}
    >
      {freeDates.length === 0 ? (
        <AppText>{t('today.skip.noFreeDay')}</AppText>
      ) : (
        <OptionGroup label={title}>
          {freeDates.map((freeDate, index) => (
            <OptionCard
              key={freeDate}
              title={t('today.skip.move', { day: formatter.formatDate(freeDate, 'longWeekday') })}
              description={index === 0 ? t('today.skip.moveDescription') : undefined}
              isSelected={freeDate === toDate}
              onPress={() => setToDate(freeDate)}
            />
          ))}
          <OptionCard
            title={t('today.skip.skip')}
            description={t('today.skip.skipDescription')}
            isSelected={toDate === null}
            onPress={() => setToDate(null)}
          />
        </OptionGroup>
      )}
    </ActionPreviewSheet>
  );
}
