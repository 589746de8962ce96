import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AwaySheet } from '@/components/plan/AwaySheet';
import { PlanMenuSheet } from '@/components/plan/PlanMenuSheet';
import { WeekList } from '@/components/plan/WeekList';
import { NiggleSheet } from '@/components/reshape/NiggleSheet';
import { EmptyState } from '@/components/shared/EmptyState';
import { Screen } from '@/components/shared/Screen';
import { TabHeader } from '@/components/shared/TabHeader';
import { useFormatter } from '@/hooks/useFormatter';
import { useTraining } from '@/hooks/useTraining';

export function PlanScreen(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const training = useTraining();
  const [openSheet, setOpenSheet] = useState<'menu' | 'away' | 'health' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  if (!training) {
    return (
      <Screen header={<TabHeader title={t('plan.title')} />}>
        <EmptyState
          icon={Flag}
          title={t('plan.empty.title')}
          message={t('plan.empty.message')}
          action={{
            label: t('plan.empty.action'),
            onPress: () => navigation.navigate('RaceSetup', { mode: 'create' }),
          }}
        />
      </Screen>
    );
  }

  const { race } = training;
  const raceDate = formatter.formatDate(race.date, 'weekdayDayMonth');
  const distance = t(`raceSetup.distances.${race.distance}`);
  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader
          typedName={race.name}
          eyebrow={race.name ? raceDate : `${distance} · ${raceDate}`}
          title={t('plan.title')}
          action={{
            icon: SlidersHorizontal,
            label: t('plan.menu.title'),
            onPress: () => setOpenSheet('menu'),
          }}
        />
      }
    >
      <WeekList training={training} />
      <PlanMenuSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        onSelectAway={() => setOpenSheet('away')}
        onSelectHealth={() => setOpenSheet('health')}
        training={training}
      />
      {openSheet === 'health' && <NiggleSheet isOpen onClose={closeSheet} report={null} />}
      {openSheet === 'away' && <AwaySheet onClose={closeSheet} training={training} />}
    </Screen>
  );
}
