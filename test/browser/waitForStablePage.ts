/** Resolves once the page has not changed for ten frames, so that no sheet is still moving. */
export const waitForStablePage = (page) =>
  page.evaluate(async () => {
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (stableFrameCount++ < 10) await new Promise(requestAnimationFrame);
    observer.disconnect();
  });
