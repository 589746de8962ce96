import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CarbLoadTab } from '@/components/fueling/CarbLoadTab';
import { NoRaceState } from '@/components/fueling/NoRaceState';
import { PracticeLogs } from '@/components/fueling/PracticeLogs';
import { PracticeTab } from '@/components/fueling/PracticeTab';
import { RacePlanTab } from '@/components/fueling/RacePlanTab';
import { ShareRacePlanButton } from '@/components/fueling/ShareRacePlanButton';
import { Screen } from '@/components/shared/Screen';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { TabHeader } from '@/components/shared/TabHeader';
import { deriveTodayState } from '@/domain/today/deriveTodayState';
import { useFueling } from '@/hooks/useFueling';
import { useTextContext } from '@/hooks/useTextContext';
import { useTraining } from '@/hooks/useTraining';
import { describeRaceTime } from '@/i18n/describeFueling';
import type { Training } from '@/services/plan/readTraining';
import type { TabParamList } from '@/types/navigation';

const TABS = ['racePlan', 'carbLoad', 'practice'] as const;
type FuelingTab = (typeof TABS)[number];

interface TabProps {
  tab: FuelingTab;
  onTabChange: (tab: FuelingTab) => void;
}

export function FuelingScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Fueling'>): ReactElement {
  const training = useTraining();
  const tabProps: TabProps = {
    tab: route.params?.tab ?? 'racePlan',
    onTabChange: (tab) => navigation.setParams({ tab }),
  };
  if (training && deriveTodayState(training).kind !== 'afterRace') {
    return <RaceFueling {...tabProps} training={training} />;
  }
  const emptyState = <NoRaceState isAfterRace={training !== null} />;
  return (
    <FuelingLayout {...tabProps}>
      {tabProps.tab === 'practice' ? (
        <PracticeLogs unloggedRuns={[]} emptyState={emptyState} />
      ) : (
        emptyState
      )}
    </FuelingLayout>
  );
}

function RaceFueling({ training, ...tabProps }: TabProps & { training: Training }): ReactElement {
  const text = useTextContext();
  const fueling = useFueling(training);
  const { tab } = tabProps;
  return (
    <FuelingLayout
      {...tabProps}
      eyebrow={describeRaceTime(fueling.race, fueling.finish, text)}
      action={tab === 'racePlan' && <ShareRacePlanButton fueling={fueling} />}
    >
      {tab === 'racePlan' && <RacePlanTab fueling={fueling} />}
      {tab === 'carbLoad' && <CarbLoadTab fueling={fueling} />}
      {tab === 'practice' && <PracticeTab training={training} fueling={fueling} />}
    </FuelingLayout>
  );
}

interface FuelingLayoutProps extends TabProps, PropsWithChildren {
  eyebrow?: string;
  action?: ReactNode;
}

function FuelingLayout({
  tab,
  onTabChange,
  eyebrow,
  action,
  children,
}: FuelingLayoutProps): ReactElement {
  const { t } = useTranslation();
  const title = t('common.tabs.fueling');
  return (
    // The key resets the scroll position when a link from Today changes the tab.
    <Screen
      key={tab}
      header={
        <TabHeader eyebrow={eyebrow} title={title}>
          {action}
        </TabHeader>
      }
    >
      <SegmentedControl
        role="tab"
        label={title}
        options={TABS.map((value) => ({ value, label: t(`fueling.tabs.${value}`) }))}
        value={tab}
        onChange={onTabChange}
      />
      {children}
    </Screen>
  );
}
