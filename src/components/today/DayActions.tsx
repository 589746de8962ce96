import Bandage from 'lucide-react-native/icons/bandage';
import Moon from 'lucide-react-native/icons/moon';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionTile } from './ActionTile';
import { NiggleSheet } from '@/components/reshape/NiggleSheet';
import { SkipSheet } from '@/components/reshape/SkipSheet';
import { spacing } from '@/constants/theme';
import type { PlanDayState } from '@/domain/today/types';
import { usePlanAction } from '@/hooks/usePlanAction';
import type { AppliedPlanAction } from '@/services/plan/planActions';
import type { Training } from '@/services/plan/readTraining';

interface DayActionsProps {
  day: PlanDayState;
  training: Training;
}

function findHealthReport({ day, training }: DayActionsProps): AppliedPlanAction | null {
  const illnessStart = training.edits.find(
    ({ kind, madeOn }) => kind === 'illnessStart' && madeOn === training.today,
  );
  if (illnessStart) return illnessStart;
  return day.niggle && day.niggle !== 'none' ? { kind: 'niggle', niggle: day.niggle } : null;
}

export function DayActions({ day, training }: DayActionsProps): ReactElement {
  const { t } = useTranslation();
  const { apply, undo } = usePlanAction();
  const [openSheet, setOpenSheet] = useState<'niggle' | 'skip' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { kind, sleptBadly, isOutdated } = day;
  const healthReport = findHealthReport({ day, training });

  return (
    <View style={styles.row}>
      <ActionTile
        icon={Moon}
        label={t('today.actions.sleptBadly')}
        isSelected={sleptBadly}
        isDisabled={isOutdated || (kind === 'done' && !sleptBadly)}
        onPress={() => (sleptBadly ? undo : apply)({ kind: 'sleptBadly' })}
      />
      <ActionTile
        icon={Bandage}
        label={t('today.actions.niggle')}
        isSelected={healthReport !== null}
        isDisabled={isOutdated}
        onPress={() => setOpenSheet('niggle')}
      />
      <ActionTile
        icon={SkipForward}
        label={t('today.actions.skip')}
        isDisabled={isOutdated || kind !== 'run' || day.daysToRace === 0}
        onPress={() => setOpenSheet('skip')}
      />
      <NiggleSheet isOpen={openSheet === 'niggle'} onClose={closeSheet} report={healthReport} />
      <SkipSheet
        isOpen={openSheet === 'skip'}
        onClose={closeSheet}
        training={training}
        session={day.session}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
