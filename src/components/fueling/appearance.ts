import type { LucideIcon } from 'lucide-react-native';
import Coffee from 'lucide-react-native/icons/coffee';
import Droplet from 'lucide-react-native/icons/droplet';
import Flag from 'lucide-react-native/icons/flag';
import Pill from 'lucide-react-native/icons/pill';
import Utensils from 'lucide-react-native/icons/utensils';
import Zap from 'lucide-react-native/icons/zap';

import { colors, sessionColors } from '@/constants/theme';
import { isComfortable } from '@/domain/fueling/carbRate';
import { isUpset } from '@/domain/fueling/gutTraining';
import type { FuelLog } from '@/domain/fueling/types';
import type { TimelineKind } from '@/i18n/describeFueling';

export const fuelAppearances: Record<TimelineKind, { icon: LucideIcon; color: string }> = {
  meal: { icon: Utensils, color: colors.secondary },
  gel: { icon: Zap, color: colors.accent },
  water: { icon: Droplet, color: colors.info },
  salt: { icon: Pill, color: sessionColors.long },
  caffeine: { icon: Coffee, color: colors.warning },
  finish: { icon: Flag, color: colors.text },
};

export function getGutColor(log: FuelLog): string {
  if (isComfortable(log)) return colors.accent;
  return isUpset(log) ? colors.danger : colors.warning;
}
