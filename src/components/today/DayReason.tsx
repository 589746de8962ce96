import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Feather from 'lucide-react-native/icons/feather';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconNote } from '@/components/session/IconNote';
import { AppText } from '@/components/shared/AppText';
import { TextLink } from '@/components/shared/TextLink';
import { colors, spacing } from '@/constants/theme';
import { canKeepOriginal } from '@/domain/plan/edits/keepOriginal';
import type { PlanDayState } from '@/domain/today/types';
import { usePlanAction } from '@/hooks/usePlanAction';
import { useTextContext } from '@/hooks/useTextContext';
import { describeWorkoutReason } from '@/i18n/describeWorkout';

/** Shows the reason for today's session and, for a reshaped one, the available actions. */
export function DayReason({
  day,
  children,
}: PropsWithChildren<{ day: PlanDayState }>): ReactElement {
  const text = useTextContext();
  const { t } = text;
  const navigation = useNavigation();
  const { apply } = usePlanAction();
  const { session, changeReason, unchangedNote } = day;

  return (
    <>
      <AppText>
        {changeReason
          ? t(`changes.reasons.${changeReason}`)
          : describeWorkoutReason(session.workout, text)}
      </AppText>
      {unchangedNote && (
        <IconNote
          icon={Feather}
          color={colors.warning}
          message={t(`today.card.${unchangedNote}`)}
        />
      )}
      {children}
      {session.status === 'reshaped' && (
        <View style={styles.links}>
          <TextLink
            label={t('today.card.seeChanges')}
            icon={ArrowRight}
            onPress={() => navigation.navigate('PlanChanges')}
          />
          {canKeepOriginal(session) && (
            <TextLink
              label={t('today.card.keepOriginal')}
              color={colors.secondary}
              isSmall
              onPress={() => apply({ kind: 'keepOriginal', date: session.date })}
            />
          )}
        </View>
      )}
    </>
  );
}

// The negative margin takes up the empty part of the 44 pt targets.
const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginVertical: -spacing.md,
  },
});
