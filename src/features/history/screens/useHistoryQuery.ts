import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef} from 'react';

import {useServices} from '../../../app/servicesContext';
import {useQuery} from '../../../app/useQuery';

interface HistoryQuery<Value> {
  /** The last value loaded, which stays while the next one loads; `null` before the first. */
  value: Value | null;
  hasFailed: boolean;
  retry: () => void;
}

/**
 * Runs the memoized `loadValue` whenever the history changes, and brings the summaries up to date
 * when the screen gains focus.
 */
export function useHistoryQuery<Value>(loadValue: () => Promise<Value>): HistoryQuery<Value> {
  const {history} = useServices();
  const refreshSummaries = useCallback(() => void history.summarizer.refreshSummaries(), [history]);
  useFocusEffect(refreshSummaries);

  const query = useQuery(
    useCallback(() => {
      // Reading the revision subscribes the query to it.
      void history.revision;
      return loadValue();
    }, [history, loadValue]),
  );
  const lastValue = useRef<Value | null>(null);
  if (query.status !== 'loading') {
    lastValue.current = query.status === 'loaded' ? query.value : null;
  }

  return {
    value: lastValue.current,
    hasFailed: query.status === 'failed',
    retry: () => {
      refreshSummaries();
      query.retry();
    },
  };
}
