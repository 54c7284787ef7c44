export * from "./dates";
export * from "./translate";
