import { useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { restartAccountSync } from './useAccountSync';
import { useLocalMutation } from './useLocalMutation';
import type { ProfileEdits } from '@/domain/account/types';
import { editProfile } from '@/services/account/editProfile';
import { usePreferencesStore } from '@/stores/preferencesStore';

/** Applies an edit at once. The server receives it when it can be reached. */
export function useEditProfile(): UseMutationResult<void, Error, ProfileEdits> {
  const queryClient = useQueryClient();
  return useLocalMutation((services, edits: ProfileEdits) => {
    editProfile(services, edits);
    usePreferencesStore.setState(({ language, unit }) => ({
      language: edits.locale ?? language,
      unit: edits.unit ?? unit,
    }));
    void restartAccountSync(queryClient);
  });
}
