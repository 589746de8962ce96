import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import FlagOff from 'lucide-react-native/icons/flag-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MoveSheet } from './MoveSheet';
import { TuneUpSheet } from './TuneUpSheet';
import type { SessionSectionProps } from './types';
import { Button } from '@/components/shared/Button';
import { ListRow } from '@/components/shared/ListRow';
import { ListSection } from '@/components/shared/ListSection';
import { listMoveTargets } from '@/domain/plan/edits/moves';
import { getMaxTuneUpKm, validateTuneUp } from '@/domain/plan/edits/tuneUps';
import { usePlanAction } from '@/hooks/usePlanAction';

export function SessionActions({ session, training }: SessionSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { undo } = usePlanAction();
  const [openSheet, setOpenSheet] = useState<'move' | 'tuneUp' | null>(null);
  const { race, plan, edits, today } = training;
  const { date, type, status } = session;

  const canAddRun = type !== 'rest' && status !== 'done' && date <= today;
  const canMove = listMoveTargets(race, plan, date, today).some(
    ({ refusal }) => refusal !== 'notMovable',
  );
  const longestTuneUp = { date, distanceKm: getMaxTuneUpKm(plan, date) };
  const canTuneUp = validateTuneUp(race, plan, longestTuneUp, today) === null;
  const openTuneUp = edits.find(
    (edit) => edit.kind === 'tuneUp' && edit.date === date && date >= today && status !== 'done',
  );
  const sheetProps = { session, training, onClose: () => setOpenSheet(null) };

  return (
    <>
      {(canMove || canTuneUp || openTuneUp) && (
        <ListSection>
          {canMove && (
            <ListRow
              icon={ArrowLeftRight}
              title={t('session.actions.move')}
              subtitle={t('session.actions.moveHint')}
              onPress={() => setOpenSheet('move')}
            />
          )}
          {canTuneUp && (
            <ListRow
              icon={Flag}
              title={t('session.actions.tuneUp')}
              subtitle={t('session.actions.tuneUpHint')}
              onPress={() => setOpenSheet('tuneUp')}
            />
          )}
          {openTuneUp && (
            <ListRow
              icon={FlagOff}
              title={t('session.actions.cancelTuneUp')}
              onPress={() => undo(openTuneUp)}
            />
          )}
        </ListSection>
      )}
      {canAddRun && (
        <Button
          label={t('session.actions.didIt')}
          icon={Check}
          variant="secondary"
          onPress={() => navigation.navigate('RunForm', { sessionDate: date })}
        />
      )}
      {openSheet === 'move' && <MoveSheet {...sheetProps} />}
      {openSheet === 'tuneUp' && <TuneUpSheet {...sheetProps} />}
    </>
  );
}
