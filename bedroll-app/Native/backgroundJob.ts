import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import type { BackgroundJob } from "../Ports/BackgroundJob";

const TASK = "check-news";
/** The least that the systems accept, and only a lower bound. */
const INTERVAL_MINUTES = 15;

export const backgroundJob: BackgroundJob = {
  define: (run) => defineTask(TASK, () => run().then(() => BackgroundTaskResult.Success)),
  start: () => registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }),
  stop: () => unregisterTaskAsync(TASK),
};
