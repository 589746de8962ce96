import type { Session } from '@/domain/plan/types';
import type { Training } from '@/services/plan/readTraining';

export interface SessionSectionProps {
  session: Session;
  training: Training;
}
