import { test as baseTest, expect } from "@playwright/test";
import { BrowserApp } from "./BrowserApp";

/** Every browser test also fails on an uncaught error, or on a request to another origin. */
export const test = baseTest.extend({
  app: async ({ page, context, baseURL }, provideFixture) => {
    const problems = [];
    context.on("request", (request) => {
      const { origin, protocol } = new URL(request.url());
      if (origin !== baseURL && protocol !== "data:") problems.push(`Request to ${request.url()}`);
    });
    page.on("websocket", (socket) => problems.push(`WebSocket to ${socket.url()}`));
    page.on("pageerror", (error) => problems.push(error.stack));
    await provideFixture(new BrowserApp(page));
    expect(problems).toEqual([]);
  },
});
