import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AlternativeList } from './AlternativeList';
import { EditChanges } from './EditChanges';
import { PreviewCard } from './PreviewCard';
import { PreviewPlaceholder } from './PreviewPlaceholder';
import { ProjectionWarning } from './ProjectionWarning';
import type { RaceFields } from './useRaceFields';
import type { RaceFormValues } from '@/domain/raceSetup/formValues';
import type { PlanAlternative } from '@/domain/raceSetup/projectPlan';
import { playSelectionHaptic } from '@/hooks/haptics';
import { showToast } from '@/hooks/showToast';
import type { RacePreview } from '@/services/raceSetup/previewRaceSetup';

interface PreviewSectionProps {
  fields: RaceFields;
  preview: RacePreview | null;
  onAlternativeApplied: () => void;
}

export function PreviewSection({
  fields,
  preview,
  onAlternativeApplied,
}: PreviewSectionProps): ReactElement {
  const { t } = useTranslation();
  const { values, setValue } = fields;

  function setRace(
    race: Pick<RaceFormValues, 'distance' | 'date' | 'isRunWalk' | 'goalTime'>,
  ): void {
    setValue('distance', race.distance);
    setValue('date', race.date);
    setValue('isRunWalk', race.isRunWalk);
    setValue('goalTime', race.goalTime);
  }

  function applyAlternative({ setup }: PlanAlternative): void {
    playSelectionHaptic();
    setRace({ ...setup, goalTime: setup.goalTimeSec === null ? '' : values.goalTime });
    showToast({
      message: t('raceSetup.alternatives.applied'),
      action: { label: t('common.undo'), onPress: () => setRace(values) },
    });
    onAlternativeApplied();
  }

  if (!preview) {
    const isIncomplete = !values.distance || !values.date;
    return (
      <PreviewPlaceholder
        message={t(isIncomplete ? 'raceSetup.projection.empty' : 'raceSetup.projection.invalid')}
      />
    );
  }
  return (
    <>
      <ProjectionWarning projection={preview.projection} />
      <PreviewCard preview={preview} />
      <AlternativeList alternatives={preview.alternatives} onSelect={applyAlternative} />
      {preview.diff && <EditChanges projection={preview.projection} diff={preview.diff} />}
    </>
  );
}
