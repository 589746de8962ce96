import { useTranslation } from 'react-i18next';

import { useFormatter } from './useFormatter';
import type { TextContext } from '@/i18n/describeWorkout';

export function useTextContext(): TextContext {
  const { t } = useTranslation();
  return { t, formatter: useFormatter() };
}
