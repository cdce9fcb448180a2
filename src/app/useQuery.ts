import {autorun} from 'mobx';
import {useEffect, useState} from 'react';

type QueryResult<Value> =
  {status: 'loading'} | {status: 'failed'} | {status: 'loaded'; value: Value};

/**
 * Runs `loadValue`, and again whenever an observable that it reads before its first `await`
 * changes. The previous value stays during such a reload. Memoize `loadValue`: a new one starts over.
 */
export function useQuery<Value>(
  loadValue: () => Promise<Value>,
): QueryResult<Value> & {retry: () => void} {
  const [retryCount, setRetryCount] = useState(0);
  const [state, setState] = useState<{source: unknown; result: QueryResult<Value>} | null>(null);

  useEffect(() => {
    let latestRunNumber = 0;
    const stopTracking = autorun(() => {
      const runNumber = ++latestRunNumber;
      const setResult = (result: QueryResult<Value>): void => {
        if (runNumber === latestRunNumber) {
          setState({source: loadValue, result});
        }
      };
      loadValue().then(
        value => setResult({status: 'loaded', value}),
        (error: unknown) => {
          console.warn('A query failed', error);
          setResult({status: 'failed'});
        },
      );
    });
    return () => {
      latestRunNumber++;
      stopTracking();
    };
  }, [loadValue, retryCount]);

  function retry(): void {
    setState(null);
    setRetryCount(count => count + 1);
  }

  return {...(state?.source === loadValue ? state.result : {status: 'loading'}), retry};
}
