import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../shared/ListRow';
import { ListSection } from '../shared/ListSection';
import { sessionColors } from '@/constants/theme';

const READ_GROUPS = [
  { key: 'runs', icon: Footprints, color: sessionColors.easy },
  { key: 'heart', icon: HeartPulse, color: sessionColors.intervals },
  { key: 'nights', icon: Moon, color: sessionColors.long },
] as const;

/** What the permission prompt is about to ask for, and why. */
export function HealthReadList(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListSection>
      {READ_GROUPS.map(({ key, icon, color }) => (
        <ListRow
          key={key}
          icon={icon}
          iconColor={color}
          title={t(`onboarding.health.reads.${key}.title`)}
          subtitle={t(`onboarding.health.reads.${key}.text`)}
        />
      ))}
    </ListSection>
  );
}
