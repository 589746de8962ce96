import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import Medal from 'lucide-react-native/icons/medal';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldMessage } from '../shared/FieldMessage';
import { ListRow } from '../shared/ListRow';
import { ListSection } from '../shared/ListSection';
import { ToggleRow } from '../shared/ToggleRow';
import { EDITORS, type EditorName } from './EditorSheet';
import type { RaceFields } from './useRaceFields';
import { spacing } from '@/constants/theme';
import type { RaceDistance } from '@/domain/plan/race';
import { isBaseImported, parseRaceTime, resolveRunDays } from '@/domain/raceSetup/parseRaceForm';
import { useFormatter } from '@/hooks/useFormatter';
import { WEEKDAYS_FROM_MONDAY } from '@/domain/calendar/localDate';

interface RowsProps {
  fields: RaceFields;
  onEdit: (name: EditorName) => void;
}

type EditorRowProps = RowsProps &
  Pick<ComponentProps<typeof ListRow>, 'icon' | 'value' | 'subtitle'> & { name: EditorName };

function EditorRow({ fields, onEdit, name, value, ...rowProps }: EditorRowProps): ReactElement {
  const { t } = useTranslation();
  const error = EDITORS[name].fields.map(fields.getError).find(Boolean);
  return (
    <View style={error !== undefined && styles.invalidRow}>
      <ListRow
        title={t(`raceSetup.${name}.title`)}
        value={value || undefined}
        onPress={() => onEdit(name)}
        {...rowProps}
      />
      <FieldMessage error={error} />
    </View>
  );
}

export function TrainingRows(rowProps: RowsProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { values, context } = rowProps.fields;
  const runDays = resolveRunDays(values, formatter.unit);
  return (
    <ListSection title={t('raceSetup.sections.training')}>
      {values.level && (
        <EditorRow
          {...rowProps}
          name="level"
          icon={UserRound}
          value={t(`raceSetup.level.names.${values.level}`)}
        />
      )}
      <EditorRow
        {...rowProps}
        name="base"
        icon={Footprints}
        value={t('raceSetup.base.value', {
          distance: `${values.weeklyDistance} ${formatter.unitLabel}`,
        })}
        subtitle={t(
          isBaseImported(values, context) && !context.savedRace
            ? 'raceSetup.base.longestImported'
            : 'raceSetup.base.longest',
          {
            distance: `${values.longestRun} ${formatter.unitLabel}`,
          },
        )}
      />
      <EditorRow
        {...rowProps}
        name="runDays"
        icon={CalendarDays}
        value={WEEKDAYS_FROM_MONDAY.filter((weekday) => runDays.includes(weekday))
          .map((weekday) => formatter.formatWeekday(weekday, 'abbreviated'))
          .join(' ')}
        subtitle={t('raceSetup.runDays.summary', {
          day: formatter.formatWeekday(values.longRunDay, 'wide'),
        })}
      />
    </ListSection>
  );
}

export function OptionalRows({
  isGoalSupported,
  ...rowProps
}: RowsProps & { isGoalSupported: boolean }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { values, setValue } = rowProps.fields;

  function formatTime(text: string, distance: RaceDistance | null): string {
    const durationSec = distance && parseRaceTime(text, distance)?.value;
    return durationSec ? formatter.formatElapsedTime(durationSec) : text.trim();
  }

  const resultTime = formatTime(values.resultTime, values.resultDistance);
  const weeklyMax = values.weeklyMax.trim();
  return (
    <ListSection title={t('raceSetup.sections.optional')}>
      <EditorRow {...rowProps} name="name" icon={Flag} value={values.name.trim()} />
      <EditorRow
        {...rowProps}
        name="goal"
        icon={Timer}
        value={formatTime(values.goalTime, values.distance)}
        subtitle={isGoalSupported ? undefined : t('raceSetup.goal.ambitious')}
      />
      <EditorRow
        {...rowProps}
        name="result"
        icon={Medal}
        value={
          resultTime &&
          t('raceSetup.result.value', {
            distance: t(`raceSetup.shortDistances.${values.resultDistance}`),
            time: resultTime,
          })
        }
      />
      <EditorRow
        {...rowProps}
        name="weeklyMax"
        icon={Gauge}
        value={weeklyMax && `${weeklyMax} ${formatter.unitLabel}`}
      />
      <ToggleRow
        icon={Repeat}
        title={t('raceSetup.runWalk.title')}
        subtitle={t('raceSetup.runWalk.subtitle')}
        value={values.isRunWalk}
        onChange={(isRunWalk) => setValue('isRunWalk', isRunWalk)}
      />
    </ListSection>
  );
}

const styles = StyleSheet.create({
  invalidRow: { paddingBottom: spacing.md },
});
