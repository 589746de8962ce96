import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../shared/Button';
import type { RaceSetup } from '@/domain/plan/race';
import { parseRaceForm, type RaceFormErrors } from '@/domain/raceSetup/parseRaceForm';
import { playSuccessHaptic } from '@/hooks/haptics';
import { useLocalMutation } from '@/hooks/useLocalMutation';
import type { RaceFormState } from '@/hooks/useRaceForm';
import { editRace } from '@/services/plan/editRace';
import { saveRace } from '@/services/plan/saveRace';

interface SaveRaceButtonProps {
  mode: 'create' | 'edit';
  formState: RaceFormState;
  onInvalid: (errors: RaceFormErrors) => void;
  onSaved: () => void;
}

export function SaveRaceButton({
  mode,
  formState: { form, values, context },
  onInvalid,
  onSaved,
}: SaveRaceButtonProps): ReactElement {
  const { t } = useTranslation();
  const save = useLocalMutation((services, setup: RaceSetup) => {
    if (context.savedRace) editRace(services, setup);
    else saveRace(services, setup);
  });

  // `save.isPending` disables the button only from the next frame on.
  const isSavingRef = useRef(false);

  function submitSetup(setup: RaceSetup): void {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    save.mutate(setup, { onSuccess: handleSaved, onError: () => (isSavingRef.current = false) });
  }

  function handleSaved(): void {
    playSuccessHaptic();
    onSaved();
  }

  // `form.handleSubmit` would render the whole form twice before a valid save.
  function handlePress(): void {
    const { setup, errors } = parseRaceForm(values, context);
    if (setup) submitSetup(setup);
    else void form.trigger().then(() => onInvalid(errors));
  }

  return (
    <Button label={t(`raceSetup.save.${mode}`)} isLoading={save.isPending} onPress={handlePress} />
  );
}
