import type { ReactElement } from 'react';

import { Button } from '@/components/shared/Button';
import { ListRow } from '@/components/shared/ListRow';
import { ListSection } from '@/components/shared/ListSection';
import type { LocalDate } from '@/domain/calendar/localDate';
import { usePlanAction } from '@/hooks/usePlanAction';
import { useTextContext } from '@/hooks/useTextContext';
import type { TextContext } from '@/i18n/describeWorkout';
import type { AppliedPlanAction } from '@/services/plan/planActions';

function describeAction(action: AppliedPlanAction, { t, formatter }: TextContext): string {
  const formatDay = (date: LocalDate): string => formatter.formatDate(date, 'weekdayDayMonth');
  switch (action.kind) {
    case 'niggle':
      return t(`plan.changes.actions.niggle.${action.niggle}`);
    case 'move':
      return t('plan.changes.actions.move', {
        date: formatDay(action.date),
        toDate: formatDay(action.toDate),
      });
    case 'away':
      return t('plan.away.upcoming', {
        dates: formatter.formatDateRange(action.date, action.endDate),
      });
    case 'skip':
    case 'tuneUp':
    case 'linkRun':
      return t(`plan.changes.actions.${action.kind}`, { date: formatDay(action.date) });
    default:
      return t(`plan.changes.actions.${action.kind}`);
  }
}

export function UndoList({ actions }: { actions: AppliedPlanAction[] }): ReactElement {
  const text = useTextContext();
  const { undo } = usePlanAction();
  return (
    <ListSection title={text.t('plan.changes.undoTitle')}>
      {actions.map((action) => (
        <ListRow
          key={'id' in action ? action.id : action.kind}
          title={describeAction(action, text)}
          trailing={
            <Button
              label={text.t('common.undo')}
              variant="secondary"
              size="small"
              onPress={() => undo(action)}
            />
          }
        />
      ))}
    </ListSection>
  );
}
