import {useFocusEffect} from '@react-navigation/native';
import {reaction} from 'mobx';
import {useCallback, useState} from 'react';

import {useServices} from '../../app/servicesContext';

interface HistoryQuery<Value> {
  /** The last value loaded, which stays while the next one loads; `null` before the first. */
  value: Value | null;
  hasFailed: boolean;
  retry: () => void;
}

/**
 * Calls `loadValue` while the screen has focus: at once, and whenever the trips, the events or the
 * account change. `loadValue` must keep its identity between renders.
 */
export function useHistoryQuery<Value>(loadValue: () => Promise<Value>): HistoryQuery<Value> {
  const {history, account, events} = useServices();
  const [result, setResult] = useState({value: null as Value | null, hasFailed: false});

  const runQuery = useCallback(
    (isCurrent: () => boolean): void => {
      loadValue().then(
        value => isCurrent() && setResult({value, hasFailed: false}),
        (error: unknown) => {
          console.warn('Loading the history failed', error);
          return isCurrent() && setResult({value: null, hasFailed: true});
        },
      );
    },
    [loadValue],
  );

  useFocusEffect(
    useCallback(() => {
      let currentQueryId = 0;
      const stopReaction = reaction(
        () => [history.revision, events.revision, account.accountId],
        () => {
          const queryId = ++currentQueryId;
          runQuery(() => queryId === currentQueryId);
        },
        {fireImmediately: true},
      );
      void history.summarizer.refreshSummaries();
      return () => {
        currentQueryId++;
        stopReaction();
      };
    }, [history, events, account, runQuery]),
  );

  const retry = (): void => {
    runQuery(() => true);
    void history.summarizer.refreshSummaries();
  };
  return {...result, retry};
}
