/**
 * On a phone, a covered screen keeps its layout and cannot be focused. In a browser, the stack
 * gives it `display: none`, under which FlashList measures its rows as 0 high and mounts them all,
 * and the tabs leave it focusable.
 */
export const hideCoveredScreens = () => {
  const style = document.createElement("style");
  style.textContent = `
    [aria-hidden="true"]:is([style*="display: none"], [style*="z-index: -1"]) {
      display: flex !important;
      visibility: hidden;
    }`;
  document.head.append(style);
};
