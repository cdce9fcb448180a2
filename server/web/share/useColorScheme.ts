import type {ColorScheme} from '@dashcam/core/design/colors';
import {useEffect, useState} from 'preact/hooks';

const darkQuery = matchMedia('(prefers-color-scheme: dark)');

export function useColorScheme(): ColorScheme {
  const [isDark, setIsDark] = useState(darkQuery.matches);
  useEffect(() => {
    const updateScheme = (): void => setIsDark(darkQuery.matches);
    darkQuery.addEventListener('change', updateScheme);
    return () => darkQuery.removeEventListener('change', updateScheme);
  }, []);
  return isDark ? 'dark' : 'light';
}
