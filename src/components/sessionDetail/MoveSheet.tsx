import { useState, type ReactElement } from 'react';

import type { SessionSectionProps } from './types';
import { ActionPreviewSheet } from '@/components/reshape/ActionPreviewSheet';
import { AppText } from '@/components/shared/AppText';
import { Banner } from '@/components/shared/Banner';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { listMoveTargets } from '@/domain/plan/edits/moves';
import { useTextContext } from '@/hooks/useTextContext';
import { describePrescription } from '@/i18n/describeSession';

interface MoveSheetProps extends SessionSectionProps {
  onClose: () => void;
}

export function MoveSheet({ session, training, onClose }: MoveSheetProps): ReactElement {
  const text = useTextContext();
  const { t, formatter } = text;
  const { race, plan, today } = training;
  const targets = listMoveTargets(race, plan, session.date, today);
  const [toDate, setToDate] = useState(
    (targets.find(({ refusal }) => !refusal) ?? targets[0])?.session.date ?? session.date,
  );
  const target = targets.find((candidate) => candidate.session.date === toDate);

  return (
    <ActionPreviewSheet
      isOpen
      onClose={onClose}
      title={t('session.move.title')}
      reassurance={t('session.move.reassurance')}
      action={target && !target.refusal ? { kind: 'move', date: session.date, toDate } : null}
    >
      <SegmentedControl
        label={t('session.move.days')}
        options={targets.map(({ session: { date } }) => ({
          value: date,
          label: formatter.formatDate(date, 'weekday'),
          accessibilityLabel: formatter.formatDate(date, 'full'),
        }))}
        value={toDate}
        onChange={setToDate}
      />
      {target && (
        <AppText variant="strong">
          {target.session.type === 'rest'
            ? t('session.move.freeDay')
            : t('session.move.swapWith', { session: describePrescription(target.session, text) })}
        </AppText>
      )}
      {target?.refusal && (
        <Banner tone="warning" message={t(`changes.moveRefusals.${target.refusal}`)} />
      )}
    </ActionPreviewSheet>
  );
}
