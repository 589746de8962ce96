import Link from 'lucide-react-native/icons/link';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionSectionProps } from './types';
import { RunRow } from '@/components/runs/RunRow';
import { ListSection } from '@/components/shared/ListSection';
import { TextLink } from '@/components/shared/TextLink';
import { listLinkableRuns } from '@/domain/plan/matching/linkSuggestions';
import { usePlanAction } from '@/hooks/usePlanAction';

/** Unmatched runs near an unfinished session, each of which one tap counts for it. */
export function LinkCandidates({ session, training }: SessionSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { apply } = usePlanAction();
  const runs = listLinkableRuns(training.plan, training.runs, session);
  if (runs.length === 0) return null;
  return (
    <ListSection title={t('session.runs.candidatesTitle')}>
      {runs.map((run) => (
        <Fragment key={run.id}>
          <RunRow run={run} />
          <TextLink
            label={t('session.runs.link')}
            icon={Link}
            onPress={() => apply({ kind: 'linkRun', date: session.date, runId: run.id })}
          />
        </Fragment>
      ))}
    </ListSection>
  );
}
