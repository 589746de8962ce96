import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

const PROGRESS_KEY = ['importedRunCount'];

interface ImportProgress {
  /** The recordings read so far by the import in progress. 0 between imports. */
  readCount: number;
  setReadCount: (readCount: number) => void;
}

/** One count for the whole app, whichever screen started the import. */
export function useImportProgress(): ImportProgress {
  const queryClient = useQueryClient();
  const { data: readCount = 0 } = useQuery<number>({ queryKey: PROGRESS_KEY, queryFn: skipToken });
  return { readCount, setReadCount: (count) => queryClient.setQueryData(PROGRESS_KEY, count) };
}
