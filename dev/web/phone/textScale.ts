import {applyFontScale} from './fontScale';

interface ReactFiber {
  memoizedProps: {allowFontScaling?: boolean; maxFontSizeMultiplier?: number} | null;
  return: ReactFiber | null;
}

/** The outermost element of each `Text`, and each `TextInput`. */
const TEXT_SELECTOR = '[dir="auto"]:not([dir="auto"] *):not(#system *)';
/** From a DOM element up through the components of react-native-web to the app's `Text`. */
const MAX_COMPONENT_DEPTH = 5;

let observer: MutationObserver | null = null;

/** Imitates the system's text size, which react-native-web does not implement. */
export function applyTextScale(textScale: number): void {
  const scaleElements = (): void => {
    for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
      element.style.zoom = String(Math.min(textScale, getMaxTextScale(element)));
    }
  };
  applyFontScale(textScale);
  observer?.disconnect();
  scaleElements();
  if (textScale !== 1) {
    observer = new MutationObserver(scaleElements);
    observer.observe(document.body, {childList: true, subtree: true});
  }
}

/** The props that limit scaling never reach the DOM, so they are read from React's tree. */
function getMaxTextScale(element: HTMLElement): number {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  let node = (entry?.[1] ?? null) as ReactFiber | null;
  for (let depth = 0; node && depth < MAX_COMPONENT_DEPTH; depth++, node = node.return) {
    if (node.memoizedProps?.allowFontScaling === false) {
      return 1;
    }
    if (node.memoizedProps?.maxFontSizeMultiplier) {
      return node.memoizedProps.maxFontSizeMultiplier;
    }
  }
  return Infinity;
}
