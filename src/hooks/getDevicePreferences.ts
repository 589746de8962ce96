import { getLocales } from 'expo-localization';

import type { Preferences } from '@/stores/preferencesStore';

export function getDevicePreferences(): Preferences {
  const [{ languageCode, measurementSystem }] = getLocales();
  return {
    language: languageCode === 'tr' ? 'tr' : 'en',
    unit: measurementSystem === 'us' || measurementSystem === 'uk' ? 'mi' : 'km',
  };
}
