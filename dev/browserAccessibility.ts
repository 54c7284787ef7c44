const PICKER_DIALOG_ID = "picker";

const updateElement = (element: HTMLElement) => {
  if (element.dataset.testid === "coverableLayer") element.inert = element.ariaHidden === "true";
  if (element.role !== "combobox") return;
  if (element.ariaExpanded === "true") element.setAttribute("aria-controls", PICKER_DIALOG_ID);
  else element.removeAttribute("aria-controls");
};

/** Adds what a browser needs to match a phone's screen reader and keyboard support. */
export const addBrowserAccessibility = () => {
  new MutationObserver((mutations) => {
    for (const { target } of mutations) if (target instanceof HTMLElement) updateElement(target);
  }).observe(document.body, { subtree: true, attributeFilter: ["aria-hidden", "aria-expanded"] });

  // A picker's modal is a child of the body.
  new MutationObserver(() => {
    document.querySelector("body > :not(#root) [aria-modal]")?.setAttribute("id", PICKER_DIALOG_ID);
    document.querySelectorAll<HTMLElement>("[role=combobox]").forEach(updateElement);
  }).observe(document.body, { childList: true });
};
