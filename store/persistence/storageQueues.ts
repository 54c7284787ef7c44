import type { KeyValueStorage } from "../../models/services/services";
import { TaskQueue } from "../../utils/TaskQueue";
import { memoizeByReference } from "../../utils/memoize";

// Android can remount the app while a write is running, so every store on a storage shares a queue.
export const getTaskQueue = memoizeByReference((_storage: KeyValueStorage) => new TaskQueue());
