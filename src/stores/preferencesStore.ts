import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { DistanceUnit } from '@/domain/units/distance';
import { i18n } from '@/i18n/i18n';
import type { Language } from '@/i18n/language';

export interface Preferences {
  language: Language;
  unit: DistanceUnit;
}

const STORAGE_KEY = 'preferences';

/** Change a preference with `usePreferencesStore.setState`. */
export const usePreferencesStore = create<Preferences>()(
  persist((): Preferences => ({ language: 'en', unit: 'km' }), {
    name: STORAGE_KEY,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

usePreferencesStore.subscribe(({ language }) => {
  if (language !== i18n.language) void i18n.changeLanguage(language);
});

/** Loads the stored preferences. The first launch stores `deviceDefaults`. */
export async function restorePreferences(deviceDefaults: Preferences): Promise<void> {
  // Unreadable preferences must neither block the launch nor be overwritten. `rehydrate` never rejects.
  const storedJson = await AsyncStorage.getItem(STORAGE_KEY).catch(() => undefined);
  if (storedJson === null) {
    usePreferencesStore.setState(deviceDefaults);
  } else {
    await usePreferencesStore.persist.rehydrate();
  }
}
