import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
  useContext,
  useLayoutEffect,
  useState,
} from 'react';

import { useIsOnline } from '../api/use-is-online';
import { Banner } from './banner';
import { StaleNote, type StaleQuery } from './stale-note';

const StaleQueriesContext = createContext<Dispatch<SetStateAction<StaleQuery[]>> | null>(null);

/** Shows one banner above `children`, for a missing connection and their stale data alike. */
export function WithConnectionBanner({
  offlineMessage,
  children,
}: PropsWithChildren<{ offlineMessage: string }>) {
  const isOnline = useIsOnline();
  const [staleQueries, setStaleQueries] = useState<StaleQuery[]>([]);

  return (
    <StaleQueriesContext value={setStaleQueries}>
      {staleQueries.length > 0 ? (
        <StaleNote queries={staleQueries} offlineMessage={offlineMessage} />
      ) : (
        !isOnline && <Banner icon="wifi-off" message={offlineMessage} />
      )}
      {children}
    </StaleQueriesContext>
  );
}

/** Registers the query with the screen's banner while `isStale` is true. */
export function useStaleNote({ dataUpdatedAt, isFetching, refetch }: StaleQuery, isStale: boolean) {
  const updateStaleQueries = useContext(StaleQueriesContext);

  useLayoutEffect(() => {
    if (!isStale || !updateStaleQueries) return;
    const query = { dataUpdatedAt, isFetching, refetch };
    updateStaleQueries((queries) => [...queries, query]);
    return () => updateStaleQueries((queries) => queries.filter((other) => other !== query));
  }, [isStale, updateStaleQueries, dataUpdatedAt, isFetching, refetch]);
}
