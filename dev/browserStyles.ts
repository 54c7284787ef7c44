// On a phone, a covered screen keeps its layout and cannot be focused. In a browser, the stack
// gives it `display: none`, under which FlashList measures its rows as 0 high and mounts them all,
// and the tabs leave it focusable.
const COVERED_SCREEN_RULE = `
  [aria-hidden="true"]:is([style*="display: none"], [style*="z-index: -1"]) {
    display: flex !important;
    visibility: hidden;
  }`;

// A field's frame shows the focus, and holding a button must not select its label.
const CONTROL_RULES = `
  input, textarea { outline: none; }
  button, [role="radio"] { user-select: none; }`;

export const addBrowserStyles = () => {
  const style = document.createElement("style");
  style.textContent = COVERED_SCREEN_RULE + CONTROL_RULES;
  document.head.append(style);
};
