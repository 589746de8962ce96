import Coffee from 'lucide-react-native/icons/coffee';
import Utensils from 'lucide-react-native/icons/utensils';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../shared/ListRow';
import { ListSection } from '../shared/ListSection';
import { colors, sessionColors } from '@/constants/theme';

const WEIGHT_USES = [
  { key: 'carbLoad', icon: Wheat, color: sessionColors.long },
  { key: 'meal', icon: Utensils, color: colors.info },
  { key: 'caffeine', icon: Coffee, color: colors.warning },
] as const;

export function WeightUseList(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListSection title={t('onboarding.body.uses.title')}>
      {WEIGHT_USES.map(({ key, icon, color }) => (
        <ListRow key={key} icon={icon} iconColor={color} title={t(`onboarding.body.uses.${key}`)} />
      ))}
    </ListSection>
  );
}
