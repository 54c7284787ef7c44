import { test as baseTest, expect } from "@playwright/test";
import { BrowserApp } from "./BrowserApp";

/** Every browser test also fails on an uncaught error, or on a request to another origin. */
export const test = baseTest.extend({
  failOnProblems: [
    async ({ context, baseURL }, provideFixture) => {
      const problems = [];
      context.on("request", (request) => {
        const { origin, protocol } = new URL(request.url());
        if (origin !== baseURL && protocol !== "data:")
          problems.push(`Request to ${request.url()}`);
      });
      context.on("page", (page) =>
        page.on("websocket", (socket) => problems.push(`WebSocket to ${socket.url()}`)),
      );
      context.on("weberror", (webError) => problems.push(webError.error().stack));
      await provideFixture();
      expect(problems.filter((problem) => !problem.includes("Deliberate crash"))).toEqual([]);
    },
    { auto: true },
  ],
  app: ({ page }, provideFixture) => provideFixture(new BrowserApp(page)),
});
