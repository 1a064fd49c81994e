import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import type { Repository } from '@/lib/data/repository';

import { useRepository } from './contexts';

export type QueryResult<T> = {
  /** Undefined until the first read completes. A later read replaces it without clearing it first. */
  data: T | undefined;
  reload: () => Promise<void>;
};

/**
 * Runs `read` whenever the screen gains focus or `argument` changes. `read` and `argument` must keep
 * their identity between renders. A failed read shows the error screen.
 */
export function useQuery<T, Argument = undefined>(
  read: (repository: Repository, argument: Argument) => Promise<T>,
  argument: Argument,
): QueryResult<T> {
  const repository = useRepository();
  const { showBoundary } = useErrorBoundary();
  const [data, setData] = useState<T>();
  const latestRequestId = useRef(0);

  const reload = useCallback(() => {
    const requestId = ++latestRequestId.current;
    return read(repository, argument).then((result) => {
      if (requestId === latestRequestId.current) setData(result);
    }, showBoundary);
  }, [read, repository, argument, showBoundary]);

  useFocusEffect(useCallback(() => void reload(), [reload]));

  return { data, reload };
}
