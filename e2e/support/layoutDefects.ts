import type {Page} from '@playwright/test';

import {TARGET_SELECTOR} from './accessibility';

const HIDDEN_SELECTOR = '[aria-hidden="true"], [inert]';
const EXPOSED_SELECTOR = `:not(${HIDDEN_SELECTOR}, :is(${HIDDEN_SELECTOR}) *)`;
// Moving the map uncovers a marker.
const MARKER_SELECTOR = '[data-marker-image]';
// react-native-web sets dir on every outermost Text.
const TEXT_SELECTOR = '[dir="auto"]:not(input, textarea)';

/** Lists the texts that are clipped, overflow their own box, or break inside a word that would fit the window. */
export function listClippedTexts(page: Page): Promise<string[]> {
  return page.evaluate(selector => {
    const TOLERANCE_PT = 2;
    const MAX_HORIZONTAL_PADDING_PT = 72;

    // Measures words, since a space at the end of a line overflows by design.
    function listWordRanges(element: Element): Range[] {
      const ranges: Range[] = [];
      const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
      for (let node = walker.nextNode(); node; node = walker.nextNode()) {
        for (const match of (node.textContent ?? '').matchAll(/[^\s–-]+/g)) {
          const range = new Range();
          range.setStart(node, match.index);
          range.setEnd(node, match.index + match[0].length);
          ranges.push(range);
        }
      }
      return ranges;
    }

    function isOverflowing(element: Element, word: Range): boolean {
      const text = word.getBoundingClientRect();
      let isScrollableX = false;
      let isScrollableY = false;
      for (
        let node: Element | null = element;
        node;
        node = node.parentElement
      ) {
        const {overflowX, overflowY} = getComputedStyle(node);
        const box = node.getBoundingClientRect();
        isScrollableX ||= overflowX === 'auto';
        isScrollableY ||= overflowY === 'auto';
        const overflow = Math.max(
          ...(isScrollableX
            ? []
            : [box.left - text.left, text.right - box.right]),
          ...(isScrollableY
            ? []
            : [box.top - text.top, text.bottom - box.bottom]),
        );
        const isBoundary =
          node === element ||
          node === document.body ||
          node.role !== null ||
          overflowX !== 'visible';
        if (isBoundary && overflow > TOLERANCE_PT) {
          return true;
        }
      }
      return false;
    }

    function isBroken(word: Range): boolean {
      const lines = Array.from(word.getClientRects());
      const width = lines.reduce((sum, line) => sum + line.width, 0);
      return (
        lines.length > 1 &&
        width < window.innerWidth - MAX_HORIZONTAL_PADDING_PT
      );
    }

    const root = document.querySelector('[aria-modal]') ?? document;
    return Array.from(root.querySelectorAll(selector))
      .filter(element => element.checkVisibility({visibilityProperty: true}))
      .flatMap(element => {
        const words = listWordRanges(element);
        const brokenWord = words.find(isBroken);
        if (words.some(word => isOverflowing(element, word))) {
          return `"${element.textContent}" overflows`;
        }
        return brokenWord
          ? `"${element.textContent}" breaks in "${brokenWord}"`
          : [];
      });
  }, `${TEXT_SELECTOR}${EXPOSED_SELECTOR}`);
}

/** Lists the controls that are off screen or covered after scrolling, or whose scroll view is under 44 pt high. */
export function listUnreachableControls(page: Page): Promise<string[]> {
  return page.evaluate(selector => {
    const MIN_SCROLL_VIEW_HEIGHT_PT = 44;

    function getCenter(element: Element) {
      const {left, top, width, height} = element.getBoundingClientRect();
      return {x: left + width / 2, y: top + height / 2};
    }

    // scrollIntoView would also scroll `overflow: hidden`, which a user cannot.
    function isReachable(control: Element): boolean {
      const initialOffsets = new Map<Element, object>();
      let minScrollViewHeight = Infinity;
      for (let node = control.parentElement; node; node = node.parentElement) {
        const {overflowX, overflowY} = getComputedStyle(node);
        const {scrollLeft, scrollTop} = node;
        initialOffsets.set(node, {scrollLeft, scrollTop});
        if (overflowX === 'auto') {
          node.scrollLeft += getCenter(control).x - getCenter(node).x;
        }
        if (overflowY === 'auto') {
          node.scrollTop += getCenter(control).y - getCenter(node).y;
          minScrollViewHeight = Math.min(
            minScrollViewHeight,
            node.clientHeight,
          );
        }
      }
      const {x, y} = getCenter(control);
      // A disabled control has `pointer-events: none`, so its parent is hit.
      const hitTarget =
        control.ariaDisabled === 'true' ? document.body : control;
      // A toast can be dismissed, so it covers nothing.
      const topElement = document
        .elementsFromPoint(x, y)
        .find(
          element =>
            control.contains(element) ||
            !element.closest('[data-testid="toast"]'),
        );
      const isHit = hitTarget.contains(topElement ?? null);
      initialOffsets.forEach((offset, node) => Object.assign(node, offset));
      return isHit && minScrollViewHeight >= MIN_SCROLL_VIEW_HEIGHT_PT;
    }

    const root = document.querySelector('[aria-modal]') ?? document;
    return Array.from(root.querySelectorAll(selector))
      .filter(
        control =>
          control.checkVisibility({visibilityProperty: true}) &&
          !isReachable(control),
      )
      .map(
        control =>
          `"${control.ariaLabel ?? control.textContent}" is unreachable`,
      );
  }, `:is(${TARGET_SELECTOR}):not(${MARKER_SELECTOR})${EXPOSED_SELECTOR}`);
}
