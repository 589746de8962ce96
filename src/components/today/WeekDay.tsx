import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Minus from 'lucide-react-native/icons/minus';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Touchable } from '@/components/shared/Touchable';
import { colors, createGlow, radii, sessionColors, spacing } from '@/constants/theme';
import { getWeekday } from '@/domain/calendar/localDate';
import type { Session } from '@/domain/plan/types';
import { useTextContext } from '@/hooks/useTextContext';
import { describePrescription } from '@/i18n/describeSession';

const ICON_SIZE = 14;

export function WeekDay({
  session,
  isToday,
}: {
  session: Session;
  isToday: boolean;
}): ReactElement {
  const text = useTextContext();
  const { t, formatter } = text;
  const navigation = useNavigation();
  const { date, type, status } = session;
  const color = sessionColors[type];
  return (
    <Touchable
      aria-label={t('today.week.day', {
        date: formatter.formatDate(date, 'longWeekday'),
        session: describePrescription(session, text),
        status: t(`today.statuses.${status}`),
      })}
      onPress={() => navigation.navigate('SessionDetail', { date })}
      style={styles.day}
    >
      <AppText variant="label" color={isToday ? colors.text : undefined}>
        {formatter.formatWeekday(getWeekday(date), 'narrow')}
      </AppText>
      <View
        style={[
          styles.circle,
          status === 'done' && { backgroundColor: color },
          isToday && { borderWidth: 2, borderColor: color, boxShadow: createGlow(color, 12, 0.35) },
        ]}
      >
        <DayMark session={session} />
      </View>
    </Touchable>
  );
}

function DayMark({ session: { type, status } }: { session: Session }): ReactElement {
  if (status === 'done') return <Check color={colors.onAccent} size={ICON_SIZE} strokeWidth={3} />;
  if (status === 'missed') return <X color={colors.muted} size={ICON_SIZE} />;
  if (status === 'skipped') return <SkipForward color={colors.muted} size={ICON_SIZE} />;
  if (type === 'rest') return <Minus color={colors.muted} size={ICON_SIZE} />;
  if (type === 'race') return <Flag color={sessionColors.race} size={ICON_SIZE} />;
  return <View style={[styles.dot, { backgroundColor: sessionColors[type] }]} />;
}

const styles = StyleSheet.create({
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
  circle: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.raised,
  },
  dot: { width: 8, height: 8, borderRadius: radii.full },
});
