import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';

import { IconNote } from './IconNote';
import { colors } from '@/constants/theme';
import { findPracticeNote } from '@/domain/fueling/practice';
import type { Session } from '@/domain/plan/types';
import { useFueling } from '@/hooks/useFueling';
import { useTextContext } from '@/hooks/useTextContext';
import { describePracticeNote } from '@/i18n/describeFueling';
import type { Training } from '@/services/plan/readTraining';

interface FuelingNoteProps {
  session: Session;
  training: Training;
}

/** Renders nothing unless `session` is a long run that lasts long enough to need fuel. */
export function FuelingNote({ session, training }: FuelingNoteProps): ReactElement | null {
  const text = useTextContext();
  const note = findPracticeNote(session, useFueling(training).practiceContext);
  return (
    note && <IconNote icon={Zap} color={colors.accent} {...describePracticeNote(note, text)} />
  );
}
