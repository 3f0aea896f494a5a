const COVERED_SCREEN_RULE = `
  [aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
  }`;

/**
 * On a phone, a screen under another keeps its size. In the browser the stack gives it
 * `display: none`, so FlashList measures every item as 0 high and mounts all of them.
 */
export function preserveCoveredScreenLayout() {
  const style = document.createElement('style');
  style.textContent = COVERED_SCREEN_RULE;
  document.head.append(style);
}
