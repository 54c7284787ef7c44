export * from "./dates";
export * from "./translate";
export type * from "./types";
export * from "./numbers";
export * from "./locale";
