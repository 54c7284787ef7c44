import { configureGlobal } from "fast-check";
import { takeUnexpectedErrors } from "../support/testServices";

configureGlobal({ seed: Number(process.env.TEST_SEED ?? 1), numRuns: 40 });

afterEach(() => globalThis.setTimeZone());

afterEach(() => expect(takeUnexpectedErrors()).toEqual([]));
