import type {Formatters} from '@dashcam/core/Formatters';
import {createContext, useContext} from 'react';

export const FormattersContext = createContext<Formatters | null>(null);

export function useFormatters(): Formatters {
  const formatters = useContext(FormattersContext);
  if (!formatters) {
    throw new Error('useFormatters requires a LocalizationProvider');
  }
  return formatters;
}
