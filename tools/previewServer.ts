import { type Browser, chromium } from "@playwright/test";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import sirv from "sirv";
import { getLaunchOptions } from "./chromium";

/** Serves the built preview on a free local port, and runs `task` with a browser. */
export const runWithPreview = async (
  task: (browser: Browser, baseURL: string) => Promise<void>,
) => {
  const browser = await chromium.launch(getLaunchOptions());
  const server = createServer(sirv("dev/dist", { single: true })).listen(0, "127.0.0.1");
  try {
    await once(server, "listening");
    await task(browser, `http://127.0.0.1:${(server.address() as AddressInfo).port}`);
  } finally {
    await browser.close();
    server.close();
  }
};
