import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Feather from 'lucide-react-native/icons/feather';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import Watch from 'lucide-react-native/icons/watch';

import { colors } from '@/constants/theme';
import type { BadgeState } from '@/domain/readiness/badgeState';

interface BadgeAppearance {
  icon: LucideIcon;
  /** Absent where there is no assessment to show. */
  tint?: string;
}

const EASY_APPEARANCE = { icon: Feather, tint: colors.warning };

export const badgeAppearances: Record<BadgeState['kind'], BadgeAppearance> = {
  go: { icon: Check, tint: colors.accent },
  restingHrHigh: EASY_APPEARANCE,
  hrvLow: EASY_APPEARANCE,
  revised: EASY_APPEARANCE,
  recovering: { icon: HeartPulse, tint: colors.warning },
  raceRecovery: { icon: HeartPulse, tint: colors.info },
  noReading: { icon: Moon },
  notEnoughData: { icon: Moon },
  notConnected: { icon: Watch },
};
