import { useNavigation, useScrollToTop } from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { FormCheckEntry } from '@/components/runs/FormCheckEntry';
import { HealthBanner } from '@/components/runs/HealthBanner';
import { RunWeekCard } from '@/components/runs/RunWeekCard';
import { EmptyState } from '@/components/shared/EmptyState';
import { Screen } from '@/components/shared/Screen';
import { TabHeader } from '@/components/shared/TabHeader';
import { useScreenListProps } from '@/components/shared/useScreenListProps';
import { spacing } from '@/constants/theme';
import type { RunWeek } from '@/domain/runs/groupRunsByWeek';
import { useDailySync } from '@/hooks/useDailySync';
import { useHealthStatus } from '@/hooks/useHealthStatus';
import { useRunWeeks } from '@/hooks/useRunWeeks';

const INITIAL_WEEK_COUNT = 3;

export function RunsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { weeks, sessionsByRunId, loadNextPage } = useRunWeeks();
  const { access, runCount, storeName } = useHealthStatus();
  const { sync, isSyncing } = useDailySync();
  const listProps = useScreenListProps({ onRefresh: sync, isRefreshing: isSyncing });
  const listRef = useRef<FlatList<RunWeek>>(null);
  useScrollToTop(listRef);

  const store = t(`runs.health.stores.${storeName}`);
  const eyebrow =
    runCount > 0
      ? t('runs.eyebrow.imported', { count: runCount, store })
      : t('runs.eyebrow.manual');
  const addRunAction = {
    icon: Plus,
    label: t('runs.addRun'),
    onPress: () => navigation.navigate('RunForm'),
  };

  return (
    <Screen
      isScrollable={false}
      header={<TabHeader eyebrow={eyebrow} title={t('runs.title')} action={addRunAction} />}
    >
      <FlatList
        ref={listRef}
        data={weeks}
        keyExtractor={(week) => week.startDate}
        renderItem={({ item }) => <RunWeekCard week={item} sessionsByRunId={sessionsByRunId} />}
        extraData={sessionsByRunId}
        initialNumToRender={INITIAL_WEEK_COUNT}
        maxToRenderPerBatch={INITIAL_WEEK_COUNT}
        windowSize={5}
        onEndReached={loadNextPage}
        ListHeaderComponent={
          <View style={[styles.header, styles.item]}>
            <HealthBanner />
            <FormCheckEntry />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon={Footprints}
            title={t('runs.empty.title')}
            message={
              access === 'granted' ? t('runs.empty.connected', { store }) : t('runs.empty.manual')
            }
            action={{ ...addRunAction, label: t('runs.empty.action') }}
          />
        }
        ItemSeparatorComponent={WeekSeparator}
        {...listProps}
      />
    </Screen>
  );
}

function WeekSeparator(): ReactElement {
  return <View style={styles.item} />;
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  item: { marginBottom: spacing.md },
});
