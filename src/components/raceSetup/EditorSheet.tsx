import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../shared/Button';
import { Sheet } from '../shared/Sheet';
import { LevelPicker } from './LevelPicker';
import { RunDaysEditor } from './RunDaysEditor';
import {
  BaseEditor,
  GoalEditor,
  NameEditor,
  ResultEditor,
  WeeklyMaxEditor,
  type EditorProps,
} from './textEditors';
import type { RaceField, RaceFields } from './useRaceFields';

export const EDITOR_NAMES = [
  'level',
  'base',
  'runDays',
  'name',
  'goal',
  'result',
  'weeklyMax',
] as const;
export type EditorName = (typeof EDITOR_NAMES)[number];

export const EDITORS: Record<
  EditorName,
  { Editor: ComponentType<EditorProps>; fields: RaceField[] }
> = {
  level: { Editor: LevelPicker, fields: ['level'] },
  base: { Editor: BaseEditor, fields: ['weeklyDistance', 'longestRun'] },
  runDays: { Editor: RunDaysEditor, fields: ['runDays'] },
  name: { Editor: NameEditor, fields: ['name'] },
  goal: { Editor: GoalEditor, fields: ['goalTime'] },
  result: { Editor: ResultEditor, fields: ['resultTime', 'resultDate'] },
  weeklyMax: { Editor: WeeklyMaxEditor, fields: ['weeklyMax'] },
};

interface EditorSheetProps {
  name: EditorName;
  fields: RaceFields;
  onClose: () => void;
}

/** Edits the form directly, so closing the sheet keeps what was typed, and its row shows any error. */
export function EditorSheet({ name, fields, onClose }: EditorSheetProps): ReactElement {
  const { t } = useTranslation();
  const { Editor, fields: editedFields } = EDITORS[name];

  async function closeIfValid(): Promise<void> {
    if (await fields.validate(editedFields)) onClose();
  }

  function handleDismiss(): void {
    void fields.validate(editedFields);
    onClose();
  }

  return (
    <Sheet isOpen onClose={handleDismiss} title={t(`raceSetup.${name}.title`)}>
      <Editor fields={fields} />
      <Button label={t('common.done')} onPress={() => void closeIfValid()} />
    </Sheet>
  );
}
