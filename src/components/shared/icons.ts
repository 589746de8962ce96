import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import Moon from 'lucide-react-native/icons/moon';
import Route from 'lucide-react-native/icons/route';

import type { SessionType } from '@/domain/workouts/types';

export const sessionIcons: Record<SessionType, LucideIcon> = {
  easy: Footprints,
  long: Route,
  tempo: Gauge,
  intervals: Activity,
  race: Flag,
  rest: Moon,
};
