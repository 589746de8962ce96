import { useNavigation } from '@react-navigation/native';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import Flag from 'lucide-react-native/icons/flag';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Luggage from 'lucide-react-native/icons/luggage';
import Plane from 'lucide-react-native/icons/plane';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactElement } from 'react';

import { Button } from '@/components/shared/Button';
import { ListRow } from '@/components/shared/ListRow';
import { ListSection } from '@/components/shared/ListSection';
import { Sheet } from '@/components/shared/Sheet';
import { usePlanAction } from '@/hooks/usePlanAction';
import { useTextContext } from '@/hooks/useTextContext';
import type { Training } from '@/services/plan/readTraining';

interface PlanMenuSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onSelectAway: () => void;
  onSelectHealth: () => void;
  training: Training;
}

export function PlanMenuSheet(props: PlanMenuSheetProps): ReactElement {
  const { isOpen, onClose, onSelectAway, onSelectHealth, training } = props;
  const { t, formatter } = useTextContext();
  const navigation = useNavigation();
  const { undo } = usePlanAction();
  const { race, edits, today } = training;
  const isFinished = today > race.date;
  const awayEdits = edits
    .filter((edit) => edit.kind === 'away')
    .filter(({ endDate }) => endDate >= today);

  function openRaceSetup(mode: 'create' | 'edit'): void {
    onClose();
    navigation.navigate('RaceSetup', { mode });
  }

  function openChanges(): void {
    onClose();
    navigation.navigate('PlanChanges');
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('plan.menu.title')}>
      <ListSection footer={isFinished ? undefined : t('plan.menu.tip')}>
        {isFinished ? (
          <ListRow
            icon={Flag}
            title={t('plan.menu.nextRace')}
            onPress={() => openRaceSetup('create')}
          />
        ) : (
          <ListRow
            icon={CalendarCog}
            title={t('plan.menu.editRace')}
            subtitle={t('plan.menu.editRaceHint')}
            onPress={() => openRaceSetup('edit')}
          />
        )}
        {today < race.date && (
          <ListRow
            icon={Thermometer}
            title={t('plan.menu.health')}
            subtitle={t('plan.menu.healthHint')}
            onPress={onSelectHealth}
          />
        )}
        {today < race.date && (
          <ListRow
            icon={Plane}
            title={t('plan.menu.away')}
            subtitle={t('plan.menu.awayHint')}
            onPress={onSelectAway}
          />
        )}
        {awayEdits.map((edit) => (
          <ListRow
            key={edit.id}
            icon={Luggage}
            title={t('plan.away.upcoming', {
              dates: formatter.formatDateRange(edit.date, edit.endDate),
            })}
            subtitle={t(`plan.away.${edit.mode}`)}
            trailing={
              <Button
                label={edit.date <= today ? t('plan.away.endEarly') : t('plan.away.cancel')}
                variant="secondary"
                size="small"
                onPress={() => undo(edit)}
              />
            }
          />
        ))}
        <ListRow
          icon={GitCompareArrows}
          title={t('plan.menu.changes')}
          subtitle={t('plan.menu.changesHint')}
          onPress={openChanges}
        />
      </ListSection>
    </Sheet>
  );
}
