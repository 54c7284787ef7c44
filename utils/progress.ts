/** Receives the completed fraction of a task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Thrown by a `ProgressListener` to stop its task at the next checkpoint. */
export const TASK_CANCELLED = new Error("Task was cancelled");

const TIME_SLICE_MS = 40;
const BATCH_SIZE = 250;

/**
 * Returns a function for a long task to await between steps. Once per time slice, it reports
 * progress and yields to the event loop so that the screen can update.
 */
export const createCheckpoint = (onProgress?: ProgressListener) => {
  let sliceStart = Date.now();
  return async (fraction: number): Promise<void> => {
    if (!onProgress || Date.now() - sliceStart < TIME_SLICE_MS) return;
    onProgress(fraction);
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStart = Date.now();
  };
};

/** Calls `processItem` for each of `items`, with a checkpoint after each batch. */
export const processInBatches = async <Item>(
  items: readonly Item[],
  processItem: (item: Item, index: number) => void,
  onProgress?: ProgressListener,
  batchSize = BATCH_SIZE,
): Promise<void> => {
  const yieldIfDue = createCheckpoint(onProgress);
  for (let start = 0; start < items.length; start += batchSize) {
    const end = Math.min(start + batchSize, items.length);
    for (let index = start; index < end; index++) processItem(items[index], index);
    await yieldIfDue(end / items.length);
  }
};

/** Maps the progress of a subtask onto the interval from `start` to `end` of its parent task. */
export const scaleProgress = (
  onProgress: ProgressListener | undefined,
  start: number,
  end: number,
): ProgressListener | undefined =>
  onProgress && ((fraction) => onProgress(start + fraction * (end - start)));

/** Awaits `processItem` for each of `items` in turn, giving each an equal share of the progress. */
export const processInSequence = async <Item, Value>(
  items: readonly Item[],
  processItem: (item: Item, onItemProgress?: ProgressListener) => Promise<Value>,
  onProgress?: ProgressListener,
): Promise<Value[]> => {
  const yieldIfDue = createCheckpoint(onProgress);
  const values: Value[] = [];
  for (const item of items) {
    const end = (values.length + 1) / items.length;
    values.push(
      await processItem(item, scaleProgress(onProgress, values.length / items.length, end)),
    );
    await yieldIfDue(end);
  }
  return values;
};
