// These functions run in the page, so they cannot refer to anything outside their own body.

import type { TextProps } from 'react-native';

type Fiber = { return: Fiber | null; memoizedProps: TextProps | null };

/** Resolves once the DOM has stopped changing. The timeout covers endless animations. */
export function waitForStableDom() {
  return new Promise<void>((resolve) => {
    const observer = new MutationObserver(restartIdleTimer);
    const timeoutTimer = setTimeout(finish, 1500);
    let idleTimer: ReturnType<typeof setTimeout> | undefined;

    function restartIdleTimer() {
      clearTimeout(idleTimer);
      requestAnimationFrame(() => {
        clearTimeout(idleTimer);
        idleTimer = setTimeout(finish, 120);
      });
    }

    function finish() {
      observer.disconnect();
      clearTimeout(timeoutTimer);
      resolve();
    }

    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    restartIdleTimer();
  });
}

/** Makes `useWindowDimensions` report `fontScale` until the next resize. */
export function reportFontScale(fontScale: number) {
  const subscription = window.brackishDimensions!.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = fontScale;
  });
  window.visualViewport!.dispatchEvent(new Event('resize'));
  subscription.remove();
}

/**
 * Scales the mounted text as a phone does. The browser build drops `allowFontScaling` and
 * `maxFontSizeMultiplier`, so they are read from the React elements.
 */
export function scaleText(fontScale: number) {
  const animationId = 'font-scale';
  for (const animation of document.getAnimations()) {
    if (animation.id === animationId) animation.cancel();
  }
  if (fontScale === 1) return;

  function getElementScale(element: Element): number {
    const fiber: Fiber | undefined = Object.entries(element).find(([key]) =>
      key.startsWith('__reactFiber'),
    )?.[1];
    for (let node = fiber ?? null; node; node = node.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = node.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  const targets = [
    ...document.querySelectorAll('[dir="auto"], [dir="auto"] span, input, textarea'),
  ].map((element) => {
    const scale = getElementScale(element);
    const style = getComputedStyle(element);
    const scaleLength = (length: string) =>
      length.endsWith('px') ? `${parseFloat(length) * scale}px` : length;
    const keyframe = {
      fontSize: scaleLength(style.fontSize),
      lineHeight: scaleLength(style.lineHeight),
    };
    return { element, keyframe };
  });
  // A finished animation overrides the inline style that React owns, and can be cancelled.
  for (const { element, keyframe } of targets) {
    element.animate(keyframe, { id: animationId, fill: 'forwards' });
  }
}
