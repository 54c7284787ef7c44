export * from "./dates";
export * from "./translate";
export type * from "./types";
