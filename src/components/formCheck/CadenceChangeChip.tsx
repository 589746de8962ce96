import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/shared/Chip';
import type { FormCheck } from '@/db/formCheckQueries';
import { useFormatter } from '@/hooks/useFormatter';

const ICONS = { up: TrendingUp, down: TrendingDown, same: Equal };

interface CadenceChangeChipProps {
  cadence: number;
  earlierCheck: FormCheck;
}

function getDirection(difference: number): keyof typeof ICONS {
  if (difference === 0) return 'same';
  return difference > 0 ? 'up' : 'down';
}

/** Neutral in colour: cadence also follows pace, so neither direction is better in itself. */
export function CadenceChangeChip({ cadence, earlierCheck }: CadenceChangeChipProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const difference = cadence - earlierCheck.cadence;
  const direction = getDirection(difference);
  return (
    <Chip
      icon={ICONS[direction]}
      label={t(`formCheck.change.${direction}`, {
        difference: Math.abs(difference),
        date: formatDate(earlierCheck.date, 'dayMonth'),
      })}
    />
  );
}
