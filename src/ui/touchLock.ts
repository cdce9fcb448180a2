import {createContext, useContext} from 'react';

/** True while the vehicle moves. Every control reads it through `Touchable`. */
export const TouchLockContext = createContext(false);

export function useIsTouchLocked(): boolean {
  return useContext(TouchLockContext);
}
