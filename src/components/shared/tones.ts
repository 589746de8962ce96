import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { colors } from '@/constants/theme';

export const tones = {
  info: { color: colors.info, icon: Info },
  success: { color: colors.accent, icon: CircleCheck },
  warning: { color: colors.warning, icon: TriangleAlert },
  danger: { color: colors.danger, icon: CircleAlert },
};
