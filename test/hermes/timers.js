// Timers on a virtual clock. The engine's own `setTimeout` ignores its delay.
const queueTask = globalThis.setTimeout;
const timers = new Map();
let nextId = 1;
let virtualTime = 0;
let queuedJobCount = 0;

const addTimer = (callback, delay = 0, repeats = false) => {
  timers.set(nextId, { callback, dueTime: virtualTime + delay, interval: repeats && delay + 1 });
  return nextId++;
};
const removeTimer = (id) => timers.delete(id);

const queueJob = (job) => {
  queuedJobCount++;
  queueTask(() => {
    queuedJobCount--;
    job();
  }, 0);
};

Object.assign(globalThis, {
  setTimeout: (callback, delay) => addTimer(callback, delay),
  setInterval: (callback, delay) => addTimer(callback, delay, true),
  requestAnimationFrame: (callback) => addTimer(() => callback(virtualTime), 16),
  clearTimeout: removeTimer,
  clearInterval: removeTimer,
  cancelAnimationFrame: removeTimer,
});
// The engine's promises run on `setImmediate`, so React Native must not replace it.
Object.defineProperty(globalThis, "setImmediate", { value: queueJob });

export { queueJob };

const waitForJobs = () =>
  new Promise((resolve) => {
    const checkQueue = () => (queuedJobCount === 0 ? resolve() : queueTask(checkQueue, 0));
    queueTask(checkQueue, 0);
  });

export const runTimers = async (milliseconds) => {
  await waitForJobs();
  virtualTime += milliseconds;
  for (const [id, timer] of Array.from(timers)) {
    if (timer.dueTime > virtualTime || !timers.has(id)) continue;
    if (timer.interval) timer.dueTime += timer.interval;
    else timers.delete(id);
    timer.callback();
    await waitForJobs();
  }
};
