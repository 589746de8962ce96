import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { ChangeDayCard } from '@/components/plan/ChangeDayCard';
import { UndoList } from '@/components/plan/UndoList';
import { EmptyState } from '@/components/shared/EmptyState';
import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import { useScreenListProps } from '@/components/shared/useScreenListProps';
import { spacing } from '@/constants/theme';
import { usePlanChanges } from '@/hooks/usePlanChanges';

export function PlanChangesScreen(): ReactElement {
  const { t } = useTranslation();
  const { days, undoableActions } = usePlanChanges();
  const { contentContainerStyle, ...listProps } = useScreenListProps({});

  return (
    <Screen isScrollable={false} header={<StackHeader title={t('plan.changes.title')} />}>
      <FlatList
        data={days}
        keyExtractor={({ madeOn }) => madeOn}
        renderItem={({ item }) => <ChangeDayCard {...item} />}
        contentContainerStyle={[contentContainerStyle, styles.content]}
        ListHeaderComponent={
          undoableActions.length > 0 ? <UndoList actions={undoableActions} /> : null
        }
        ListEmptyComponent={
          <EmptyState
            icon={ShieldCheck}
            title={t('plan.changes.emptyTitle')}
            message={t('plan.changes.emptyMessage')}
          />
        }
        {...listProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
