import { type Browser, chromium } from "@playwright/test";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import sirv from "sirv";
import { getLaunchOptions } from "./chromium";

/** Serves a built preview on a free local port until the process ends, and returns its address. */
export const servePreview = async (directory = "dev/dist"): Promise<string> => {
  const server = createServer(sirv(directory, { single: true })).listen(0, "127.0.0.1");
  await once(server, "listening");
  server.unref();
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
};

export const runWithPreview = async (
  task: (browser: Browser, baseURL: string) => Promise<void>,
) => {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    await task(browser, await servePreview());
  } finally {
    await browser.close();
  }
};
