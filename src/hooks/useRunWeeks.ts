import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { listRunWeekPage } from '@/db/runQueries';
import type { LocalDate } from '@/domain/calendar/localDate';
import type { Session } from '@/domain/plan/types';
import type { RunWeek } from '@/domain/runs/groupRunsByWeek';

import { useAccountServices } from './useAccountServices';
import { useImportProgress } from './useImportProgress';
import { useIsPro } from './useIsPro';
import { LOCAL_QUERY_KEY } from './useLocalQuery';
import { useQueryScope } from './useQueryScope';
import { useTraining } from './useTraining';

export type SessionsByRunId = ReadonlyMap<string, Session>;

interface RunWeeks {
  weeks: RunWeek[];
  /** The sessions that the runs completed. Empty while the plan is hidden from a free runner. */
  sessionsByRunId: SessionsByRunId;
  loadNextPage: () => void;
}

/** Pages through the runs by calendar week, newest first. */
export function useRunWeeks(): RunWeeks {
  const { db, accountId } = useAccountServices();
  const scope = useQueryScope();
  const isPro = useIsPro();
  const sessions = useTraining()?.plan.sessions;

  const { data, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: [LOCAL_QUERY_KEY, scope.name, accountId, 'runWeeks'],
    enabled: scope.isActive,
    queryFn: ({ pageParam }) => listRunWeekPage(db, pageParam),
    initialPageParam: null as LocalDate | null,
    initialData: () => ({ pages: [listRunWeekPage(db, null)], pageParams: [null] }),
    getNextPageParam: (page) => page.nextBeforeDate,
    staleTime: Infinity,
    throwOnError: true,
  });
  // A long first import stores the newest runs first, so the list can show them while it continues.
  const { readCount } = useImportProgress();
  useEffect(() => {
    if (readCount > 0) void refetch();
  }, [readCount, refetch]);
  const sessionsByRunId = useMemo(() => indexByRunId(isPro ? sessions : []), [isPro, sessions]);

  return {
    weeks: data.pages.flatMap((page) => page.weeks),
    sessionsByRunId,
    loadNextPage: () => {
      // A fetch in an inactive scope, or one that cancels a refetch, would mark stale pages as valid.
      if (hasNextPage && scope.isActive()) void fetchNextPage({ cancelRefetch: false });
    },
  };
}

function indexByRunId(sessions: Session[] = []): SessionsByRunId {
  return new Map(sessions.flatMap((session) => session.runIds.map((runId) => [runId, session])));
}
