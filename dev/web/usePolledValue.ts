import {useEffect, useEffectEvent, useState} from 'react';

/** Reads a value that is not observable. `null` until the first result and after a failure. */
export function usePolledValue<Value>(
  readValue: () => Value | Promise<Value>,
  intervalMs: number,
): Value | null {
  const [value, setValue] = useState<Value | null>(null);
  const readLatestValue = useEffectEvent(async () => readValue());
  useEffect(() => {
    const refreshValue = (): void => void readLatestValue().then(setValue, () => setValue(null));
    refreshValue();
    const timer = setInterval(refreshValue, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return value;
}
