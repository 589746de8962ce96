import { useNavigation } from '@react-navigation/native';
import Wheat from 'lucide-react-native/icons/wheat';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/shared/ListRow';
import { ListSection } from '@/components/shared/ListSection';
import { colors } from '@/constants/theme';
import {
  CARB_LOAD_DAY_COUNT,
  computeCarbLoadG,
  findRaceWeekFueling,
  type RaceWeekFueling,
} from '@/domain/fueling/carbLoad';
import { useFueling } from '@/hooks/useFueling';
import { useTextContext } from '@/hooks/useTextContext';
import { describePackingList } from '@/i18n/describeFueling';
import type { TextContext } from '@/i18n/describeWorkout';
import type { Fueling } from '@/services/fueling/readFueling';
import type { Training } from '@/services/plan/readTraining';

function describeRaceWeek(
  day: RaceWeekFueling,
  { weightKg, fuelPlan }: Fueling,
  text: TextContext,
): { title: string; subtitle: string } {
  const { t, formatter } = text;
  switch (day.kind) {
    case 'beforeCarbLoad':
      return {
        title: t('fueling.raceWeek.beforeTitle', {
          day: formatter.formatDate(day.startDate, 'longWeekday'),
        }),
        subtitle: t('fueling.raceWeek.beforeMessage'),
      };
    case 'carbLoad':
      return {
        title:
          weightKg === null
            ? t('fueling.raceWeek.loadTitleNoWeight')
            : t('fueling.raceWeek.loadTitle', {
                carbs: formatter.formatNumber(computeCarbLoadG(weightKg)),
              }),
        subtitle: t('fueling.raceWeek.loadMessage', {
          number: day.dayNumber,
          count: CARB_LOAD_DAY_COUNT,
        }),
      };
    case 'raceDay':
      return {
        title: t('fueling.raceWeek.raceDayTitle'),
        subtitle: describePackingList(fuelPlan, text),
      };
  }
}

/** Links Today to the carb-load in race week, and to the race plan on race day. */
export function RaceWeekRow({ training }: { training: Training }): ReactElement | null {
  const text = useTextContext();
  const navigation = useNavigation();
  const fueling = useFueling(training);
  const day = findRaceWeekFueling(training.race, training.today);
  if (!day) return null;
  const tab = day.kind === 'raceDay' ? 'racePlan' : 'carbLoad';
  return (
    <ListSection>
      <ListRow
        {...describeRaceWeek(day, fueling, text)}
        icon={day.kind === 'raceDay' ? Zap : Wheat}
        iconColor={colors.accent}
        onPress={() => navigation.navigate('Tabs', { screen: 'Fueling', params: { tab } })}
      />
    </ListSection>
  );
}
