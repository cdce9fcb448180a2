import {createContext, type RefObject, useContext, useEffect} from 'react';
import type {ScrollView} from 'react-native';

export const SheetScrollContext = createContext<RefObject<ScrollView | null> | null>(null);

/**
 * Scrolls the enclosing sheet to its end when `hasError` becomes true, because an error that
 * appears there may lie below the visible part. Does nothing outside a sheet.
 */
export function useScrollSheetToError(hasError: boolean): void {
  const scrollViewRef = useContext(SheetScrollContext);
  useEffect(() => {
    if (hasError) {
      scrollViewRef?.current?.scrollToEnd();
    }
  }, [hasError, scrollViewRef]);
}
