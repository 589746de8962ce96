import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextLink } from '../shared/TextLink';
import { AlternativeList } from './AlternativeList';
import { EditChanges } from './EditChanges';
import { PreviewCard } from './PreviewCard';
import { PreviewPlaceholder } from './PreviewPlaceholder';
import { ProjectionWarning } from './ProjectionWarning';
import type { RaceFields } from './useRaceFields';
import type { RaceFormValues } from '@/domain/raceSetup/formValues';
import type { PlanAlternative } from '@/domain/raceSetup/projectPlan';
import { playSelectionHaptic } from '@/hooks/haptics';
import type { RacePreview } from '@/services/raceSetup/previewRaceSetup';

/** The fields that an alternative replaces. */
const CHOICE_FIELDS = ['distance', 'date', 'isRunWalk', 'goalTime'] as const;
type RaceChoice = Pick<RaceFormValues, (typeof CHOICE_FIELDS)[number]>;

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
  const [replacement, setReplacement] = useState<{ before: RaceChoice; after: RaceChoice } | null>(
    null,
  );
  const canUndo =
    replacement && CHOICE_FIELDS.every((field) => values[field] === replacement.after[field]);

  function setChoice(choice: RaceChoice): void {
    for (const field of CHOICE_FIELDS) setValue(field, choice[field]);
  }

  function applyAlternative({ setup }: PlanAlternative): void {
    const choice = { ...setup, goalTime: setup.goalTimeSec === null ? '' : values.goalTime };
    playSelectionHaptic();
    setChoice(choice);
    setReplacement({ before: values, after: choice });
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
      {canUndo && (
        <TextLink
          label={t('raceSetup.alternatives.undo')}
          icon={Undo2}
          isSmall
          onPress={() => setChoice(replacement.before)}
        />
      )}
      <ProjectionWarning projection={preview.projection} />
      <PreviewCard preview={preview} />
      <AlternativeList alternatives={preview.alternatives} onSelect={applyAlternative} />
      {preview.diff && <EditChanges projection={preview.projection} diff={preview.diff} />}
    </>
  );
}
