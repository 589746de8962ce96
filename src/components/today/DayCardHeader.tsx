import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusChip } from '@/components/session/StatusChip';
import { TypeChip } from '@/components/session/TypeChip';
import { AppText } from '@/components/shared/AppText';
import { headerStyles } from '@/components/shared/headerStyles';
import { colors, spacing } from '@/constants/theme';
import type { PlanDayState } from '@/domain/today/types';
import { useTextContext } from '@/hooks/useTextContext';
import { describePrescription } from '@/i18n/describeSession';

function describeWeek({ week, weekCount, isOutdated }: PlanDayState, t: TFunction): string {
  if (isOutdated) return t('today.card.updating');
  if (week.number === 0) return t('today.card.leadIn');
  const phase = t(week.isStepBack ? 'plan.week.stepBack' : `plan.phases.${week.phase}`);
  return t('today.card.week', { number: week.number, weekCount, phase });
}

export function DayCardHeader({ day }: { day: PlanDayState }): ReactElement {
  const text = useTextContext();
  const { type, status, original } = day.session;
  const originalText = status === 'reshaped' && original && describePrescription(original, text);
  return (
    <View style={headerStyles.section}>
      {(type !== 'rest' || status !== 'planned') && (
        <View style={styles.chips}>
          {type !== 'rest' && <TypeChip type={type} />}
          {status !== 'planned' && <StatusChip status={status} />}
        </View>
      )}
      {originalText ? (
        <AppText
          variant="mono"
          color={colors.muted}
          isStruck
          aria-label={text.t('today.card.original', { session: originalText })}
        >
          {originalText}
        </AppText>
      ) : (
        <AppText variant="label">{describeWeek(day, text.t)}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: spacing.sm },
});
