import type {Padding, Size} from '@dashcam/core/design/viewport';
import type {RefObject} from 'preact';
import {useLayoutEffect, useState} from 'preact/hooks';

export interface ElementBox extends Size {
  padding: Padding;
}

/** The element's size and CSS padding, kept current; `null` before its first layout. */
export function useElementBox(elementRef: RefObject<HTMLElement | null>): ElementBox | null {
  const [box, setBox] = useState<ElementBox | null>(null);
  useLayoutEffect(() => {
    const element = elementRef.current as HTMLElement;
    const observer = new ResizeObserver(([entry]) => {
      const {top, right, bottom, left} = (entry as ResizeObserverEntry).contentRect;
      const {clientWidth: width, clientHeight: height} = element;
      setBox({width, height, padding: {top, left, right: width - right, bottom: height - bottom}});
    });
    observer.observe(element);
    return () => observer.disconnect();
  }, [elementRef]);
  return box;
}
