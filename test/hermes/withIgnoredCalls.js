/** Returns `module` with a function that does nothing in place of every member that it lacks. */
export const withIgnoredCalls = (module = {}, getResult = async () => undefined) =>
  new Proxy(module, {
    get: (target, name) => (name in target || name === "then" ? target[name] : getResult),
  });
