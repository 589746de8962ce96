import Unlink from 'lucide-react-native/icons/unlink';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionSectionProps } from './types';
import { CoachNoteCard } from '@/components/coach/CoachNoteCard';
import { RunRow } from '@/components/runs/RunRow';
import { ListSection } from '@/components/shared/ListSection';
import { TextLink } from '@/components/shared/TextLink';
import { colors } from '@/constants/theme';
import { usePlanAction } from '@/hooks/usePlanAction';

export function MatchedRuns({ session, training }: SessionSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { apply } = usePlanAction();
  const runs = training.runs.filter(({ id }) => session.runIds.includes(id));
  if (runs.length === 0) return null;
  // A warm-up recorded separately is not what the session was about.
  const mainRun = runs.reduce((longest, run) =>
    run.distanceKm > longest.distanceKm ? run : longest,
  );
  return (
    <>
      {' '}
      <ListSection title={t('session.runs.title')}>
        {runs.map((run) => (
          <Fragment key={run.id}>
            <RunRow run={run} session={session} />
            <TextLink
              label={t('session.runs.unlink')}
              icon={Unlink}
              color={colors.secondary}
              isSmall
              onPress={() => apply({ kind: 'unlinkRun', runId: run.id })}
            />
          </Fragment>
        ))}
      </ListSection>
      <CoachNoteCard runId={mainRun.id} />
    </>
  );
}
