import { useTranslation } from 'react-i18next';

import { addLocalDays } from '@/domain/calendar/localDate';
import { TRIAL_DAY_COUNT } from '@/domain/entitlement/subscription';
import { useFormatter } from '@/hooks/useFormatter';
import type { PaywallOption } from '@/hooks/usePaywallOptions';
import { useToday } from '@/hooks/useToday';

type OptionTextKey = 'name' | 'detail' | 'action' | 'terms';

export function useOptionText(): (option: PaywallOption, key: OptionTextKey) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const trialEndDate = addLocalDays(useToday(), TRIAL_DAY_COUNT);
  return (option, key) =>
    option.period === 'trial'
      ? t(`paywall.trial.${key}`, {
          dayCount: TRIAL_DAY_COUNT,
          date: formatDate(trialEndDate, 'dayLongMonth'),
        })
      : t(`paywall.${option.period}.${key}`, { price: option.formattedPrice });
}
