import { useScrollToTop } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { PlanSummaryCard } from './PlanSummaryCard';
import { WeekCard } from './WeekCard';
import { TextLink } from '@/components/shared/TextLink';
import { useScreenListProps } from '@/components/shared/useScreenListProps';
import { colors, spacing } from '@/constants/theme';
import type { LocalDate } from '@/domain/calendar/localDate';
import { computeSum } from '@/domain/math/statistics';
import { listWeekSessions } from '@/domain/plan/planSelectors';
import type { TrainingWeek } from '@/domain/plan/types';
import type { Training } from '@/services/plan/readTraining';

const INITIAL_WEEK_COUNT = 5;

function sumWeekRunKm({ runs, race }: Training, { startDate, endDate }: TrainingWeek): number {
  return computeSum(
    runs
      .filter(({ date }) => date >= startDate && date <= endDate && date !== race.date)
      .map(({ distanceKm }) => distanceKm),
  );
}

/** The weeks from today to race day, with the finished ones behind a link. */
export function WeekList({ training }: { training: Training }): ReactElement {
  const { t } = useTranslation();
  const { contentContainerStyle, ...listProps } = useScreenListProps({});
  const listRef = useRef<FlatList<TrainingWeek>>(null);
  useScrollToTop(listRef);
  const [showsPastWeeks, setShowsPastWeeks] = useState(false);
  // Held here because the list unmounts a card that scrolls far out of view.
  const [expansionByDate, setExpansionByDate] = useState<Record<LocalDate, boolean>>({});
  const setExpanded = useCallback((startDate: LocalDate, isExpanded: boolean) => {
    setExpansionByDate((previous) => ({ ...previous, [startDate]: isExpanded }));
  }, []);

  const { plan, today } = training;
  const remainingWeeks = plan.weeks.filter(({ endDate }) => endDate >= today);
  const isFinished = remainingWeeks.length === 0;
  const pastWeekCount = plan.weeks.length - remainingWeeks.length;

  function renderWeek({ item: week }: { item: TrainingWeek }): ReactElement {
    const isExpanded = expansionByDate[week.startDate] ?? week === remainingWeeks[0];
    const sessions = listWeekSessions(plan, week);
    const runIds = sessions.flatMap((session) => session.runIds);
    return (
      <WeekCard
        week={week}
        sessions={sessions}
        sessionRuns={training.runs.filter(({ id }) => runIds.includes(id))}
        runKm={sumWeekRunKm(training, week)}
        // Each new run moves the paces, which a collapsed card does not show.
        paces={isExpanded ? training.paces : null}
        isExpanded={isExpanded}
        onExpandedChange={setExpanded}
      />
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={showsPastWeeks || isFinished ? plan.weeks : remainingWeeks}
      keyExtractor={({ startDate }) => startDate}
      renderItem={renderWeek}
      initialNumToRender={INITIAL_WEEK_COUNT}
      contentContainerStyle={[contentContainerStyle, styles.content]}
      ListHeaderComponent={
        <>
          <PlanSummaryCard training={training} />
          {pastWeekCount > 0 && !isFinished && (
            <TextLink
              label={
                showsPastWeeks
                  ? t('plan.week.hideEarlier')
                  : t('plan.week.showEarlier', { count: pastWeekCount })
              }
              icon={showsPastWeeks ? ChevronUp : ChevronDown}
              color={colors.secondary}
              align="center"
              isSmall
              onPress={() => setShowsPastWeeks(!showsPastWeeks)}
            />
          )}
        </>
      }
      ListHeaderComponentStyle={pastWeekCount > 0 && !isFinished && styles.headerWithLink}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  headerWithLink: { marginBottom: -spacing.md },
});
