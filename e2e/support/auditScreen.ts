import type {Page} from '@playwright/test';

import {getContrast, MIN_TEXT_CONTRAST, type Rgb} from '../../dev/testing/getContrast';
import {en} from '../../src/i18n/en';
import {MIN_TOUCH_TARGET} from '../../src/ui/theme/tokens';

/** Matches a message key or an interpolation that reached the screen. */
const UNTRANSLATED_PATTERN = `(^|\\s)(${Object.keys(en).join('|')})\\.[a-z]\\w+|\\{\\{|\\b(undefined|NaN)\\b`;
const IGNORED_SELECTOR = '#system *, [aria-hidden=true] *, [data-testid=toastAnimatedContainer] *';

interface TextColors {
  text: string;
  foreground: Rgb;
  background: Rgb;
}

/** Describes each layout, accessibility and translation fault of the top screen or sheet. */
export async function auditScreen(page: Page): Promise<string[]> {
  const root = page.locator('[aria-modal=true]:visible, body').last();
  const texts = root.locator(`[dir=auto]:not(input, ${IGNORED_SELECTOR})`).filter({visible: true});
  const controls = root
    .locator('button, a[href], input, [tabindex="0"], [role=radio], [role=switch], [role=tab]')
    .and(page.locator(`:not(${IGNORED_SELECTOR})`))
    .filter({visible: true});
  const faults = [
    ...(await texts.evaluateAll(findTextFaults, UNTRANSLATED_PATTERN)),
    ...(await texts.evaluateAll(findOverlappingTexts)),
    ...findContrastFaults(await texts.evaluateAll(readTextColors)),
    ...(await controls.evaluateAll(findControlFaults, MIN_TOUCH_TARGET)),
  ];
  return [...new Set(faults)];
}

/** Runs in the page, so it can use only its parameters. */
function findTextFaults(elements: Element[], untranslatedPattern: string): string[] {
  const TOLERANCE_PX = 2;

  function isTruncated(element: Element): boolean {
    const isLineLimited = getComputedStyle(element).overflowY !== 'visible';
    const range = new Range();
    range.selectNodeContents(element);
    const excessWidth = range.getBoundingClientRect().width - element.getBoundingClientRect().width;
    return (
      (getComputedStyle(element).whiteSpace === 'nowrap' && excessWidth > 0.1) ||
      (isLineLimited && element.scrollHeight > element.clientHeight * 1.3)
    );
  }

  /** An axis that scrolls cannot clip, because the user can reach its content. */
  function isClipped(element: Element, axis: 'x' | 'y'): boolean {
    const [start, end] = axis === 'x' ? (['left', 'right'] as const) : (['top', 'bottom'] as const);
    const bounds = element.getBoundingClientRect();
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const overflow = getComputedStyle(parent).getPropertyValue(`overflow-${axis}`);
      if (overflow === 'auto' || overflow === 'scroll') {
        return false;
      }
      const limits = parent.getBoundingClientRect();
      const overflowPx = Math.max(limits[start] - bounds[start], bounds[end] - limits[end]);
      if (overflow !== 'visible' && overflowPx > TOLERANCE_PX) {
        return true;
      }
    }
    return false;
  }

  function hasBrokenWord(element: Element): boolean {
    const textNodes = [...element.childNodes].filter(node => node instanceof Text);
    // An email address may be wider than the screen.
    return textNodes.some(
      node =>
        !node.data.includes('@') &&
        [...node.data.matchAll(/[\p{L}\p{N}]{2,}/gu)].some(({index, 0: word}) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          return new Set([...range.getClientRects()].map(({top}) => top)).size > 1;
        }),
    );
  }

  return elements.flatMap(element =>
    Object.entries({
      truncated: isTruncated(element),
      clipped: isClipped(element, 'x') || isClipped(element, 'y'),
      'broken word': hasBrokenWord(element),
      untranslated: new RegExp(untranslatedPattern).test(element.textContent),
    })
      .filter(([, isFaulty]) => isFaulty)
      .map(([fault]) => `${fault}: "${element.textContent.slice(0, 60)}"`),
  );
}

/** Runs in the page, so it can use only its parameters. */
function findOverlappingTexts(elements: Element[]): string[] {
  const TOLERANCE_PX = 3;

  function intersectRects(first: DOMRect, second: DOMRect): DOMRect {
    const left = Math.max(first.left, second.left);
    const top = Math.max(first.top, second.top);
    const width = Math.max(0, Math.min(first.right, second.right) - left);
    const height = Math.max(0, Math.min(first.bottom, second.bottom) - top);
    return new DOMRect(left, top, width, height);
  }

  /** The part of the text's box that holds glyphs and that no ancestor clips or scrolls away. */
  function getVisibleRect(element: Element): DOMRect {
    const range = new Range();
    range.selectNodeContents(element);
    let rect = intersectRects(range.getBoundingClientRect(), element.getBoundingClientRect());
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      if (getComputedStyle(parent).overflow !== 'visible') {
        rect = intersectRects(rect, parent.getBoundingClientRect());
      }
    }
    return rect;
  }

  const texts = elements
    .filter(element => element.checkVisibility({opacityProperty: true}))
    .map(element => ({element, rect: getVisibleRect(element)}));
  return texts.flatMap((first, index) =>
    texts
      .slice(index + 1)
      .filter(second => {
        const {width, height} = intersectRects(first.rect, second.rect);
        return Math.min(width, height) > TOLERANCE_PX && !first.element.contains(second.element);
      })
      .map(second => `overlap: "${first.element.textContent}" and "${second.element.textContent}"`),
  );
}

/** Runs in the page. Leaves out text that is disabled, or whose background is translucent. */
function readTextColors(elements: Element[]): TextColors[] {
  const parseColor = (color: string): number[] => color.match(/[\d.]+/g)!.map(Number);
  return elements.flatMap(element => {
    for (let parent: Element | null = element; parent; parent = parent.parentElement) {
      const background = parseColor(getComputedStyle(parent).backgroundColor);
      const alpha = background[3] ?? 1;
      if (alpha === 1 && !element.closest('[aria-disabled=true]')) {
        const foreground = parseColor(getComputedStyle(element).color);
        return {text: element.textContent, foreground, background};
      }
      if (alpha > 0) {
        break;
      }
    }
    return [];
  });
}

function findContrastFaults(texts: TextColors[]): string[] {
  return texts
    .filter(({foreground, background}) => getContrast(foreground, background) < MIN_TEXT_CONTRAST)
    .map(({text}) => `low contrast: "${text.slice(0, 60)}"`);
}

/** Runs in the page, so it can use only its parameters. */
function findControlFaults(elements: Element[], minTargetSize: number): string[] {
  return elements.flatMap(element => {
    const name = element.ariaLabel ?? element.textContent;
    const {width, height} = element.getBoundingClientRect();
    const size = `${Math.round(width)}×${Math.round(height)}`;
    return Object.entries({
      'no role': element.matches('div:not([role])'),
      'no accessible name': name.trim() === '',
      [`small target (${size})`]: Math.round(Math.min(width, height)) < minTargetSize,
    })
      .filter(([, isFaulty]) => isFaulty)
      .map(([fault]) => `${fault}: "${(name || element.outerHTML).slice(0, 60)}"`);
  });
}
