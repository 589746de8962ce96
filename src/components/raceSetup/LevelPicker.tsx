import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionCard } from '../shared/OptionCard';
import { OptionGroup } from '../shared/OptionGroup';
import type { RaceFields } from './useRaceFields';
import { formatBaseFields } from '@/domain/raceSetup/formValues';
import { LEVEL_BASES, RUNNER_LEVELS, type RunnerLevel } from '@/domain/raceSetup/prefill';
import { useFormatter } from '@/hooks/useFormatter';

export function LevelPicker({ fields }: { fields: RaceFields }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function selectLevel(level: RunnerLevel): void {
    const { weeklyDistance, longestRun } = formatBaseFields(LEVEL_BASES[level], formatter);
    fields.setValue('weeklyDistance', weeklyDistance);
    fields.setValue('longestRun', longestRun);
    fields.setValue('level', level);
  }

  function describeLevel(level: RunnerLevel): string {
    if (level === 'new') return t('raceSetup.level.newDescription');
    return t('raceSetup.level.description', {
      weekly: formatter.formatDistance(LEVEL_BASES[level].weeklyKm, 0),
      longest: formatter.formatDistance(LEVEL_BASES[level].longestRunKm, 0),
    });
  }

  return (
    <OptionGroup label={t('raceSetup.level.title')}>
      {RUNNER_LEVELS.map((level) => (
        <OptionCard
          key={level}
          title={t(`raceSetup.level.names.${level}`)}
          description={describeLevel(level)}
          isSelected={level === fields.values.level}
          onPress={() => selectLevel(level)}
        />
      ))}
    </OptionGroup>
  );
}
