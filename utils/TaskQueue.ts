/** Runs asynchronous tasks one at a time, in order. */
export class TaskQueue {
  /** Resolves once every queued task has settled. Undefined while the queue is idle. */
  pending: Promise<void> | undefined;

  enqueue<Value>(task: () => Promise<Value>): Promise<Value> {
    const result = Promise.resolve(this.pending).then(task);
    const markIdle = () => {
      if (this.pending === pending) this.pending = undefined;
    };
    const pending = result.then(markIdle, markIdle);
    this.pending = pending;
    return result;
  }
}
