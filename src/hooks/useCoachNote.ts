import { describeCoachNote, type CoachNoteText } from '@/i18n/describeCoachNote';
import { refreshCoachNote } from '@/services/coach/refreshCoachNote';

import { useLocalQuery } from './useLocalQuery';
import { useTextContext } from './useTextContext';

/** Returns the note of a run in the current language and unit. Null where the run is gone. */
export function useCoachNote(runId: string): CoachNoteText | null {
  const text = useTextContext();
  const note = useLocalQuery(['coachNote', runId], (services) => refreshCoachNote(services, runId));
  return note && describeCoachNote(note, text);
}
