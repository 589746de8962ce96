import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { IconBadge } from '@/components/shared/IconBadge';
import { sessionIcons } from '@/components/shared/icons';
import { Touchable } from '@/components/shared/Touchable';
import { colors, iconSizes, MIN_TOUCH_SIZE, sessionColors, spacing } from '@/constants/theme';
import type { Session } from '@/domain/plan/types';
import { useTextContext } from '@/hooks/useTextContext';
import { useToday } from '@/hooks/useToday';
import { describeDay, describePrescription } from '@/i18n/describeSession';

export function NextRunRow({ session }: { session: Session }): ReactElement {
  const text = useTextContext();
  const today = useToday();
  const navigation = useNavigation();
  const { type, date } = session;
  return (
    <Touchable onPress={() => navigation.navigate('SessionDetail', { date })} style={styles.row}>
      <IconBadge icon={sessionIcons[type]} color={sessionColors[type]} />
      <View style={styles.texts}>
        <AppText variant="caption">
          {text.t('today.card.next', { day: describeDay(date, today, text) })}
        </AppText>
        <AppText variant="strong">{describePrescription(session, text)}</AppText>
      </View>
      <ChevronRight color={colors.muted} size={iconSizes.md} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
