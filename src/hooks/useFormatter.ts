import { useMemo } from 'react';

import { createFormatter, type Formatter } from '@/i18n/formatter';
import { usePreferencesStore } from '@/stores/preferencesStore';

export function useFormatter(): Formatter {
  const { language, unit } = usePreferencesStore();
  return useMemo(() => createFormatter(language, unit), [language, unit]);
}
