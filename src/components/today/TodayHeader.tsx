import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';

import { TabHeader } from '@/components/shared/TabHeader';
import { countDaysBetween, type LocalDate } from '@/domain/calendar/localDate';
import { useTextContext } from '@/hooks/useTextContext';
import { useToday } from '@/hooks/useToday';

export function TodayHeader({ raceDate }: { raceDate: LocalDate | null }): ReactElement {
  const { t, formatter } = useTextContext();
  const navigation = useNavigation();
  const today = useToday();

  const eyebrowParts = [formatter.formatDate(today, 'weekdayDayMonth')];
  if (raceDate === today) eyebrowParts.push(t('today.header.raceDay'));
  if (raceDate !== null && raceDate > today) {
    eyebrowParts.push(t('today.header.daysToGo', { count: countDaysBetween(today, raceDate) }));
  }

  return (
    <TabHeader
      eyebrow={eyebrowParts.join(' · ')}
      title={t('common.today')}
      action={{
        icon: Settings,
        label: t('common.settings'),
        onPress: () => navigation.navigate('Settings'),
      }}
    />
  );
}
