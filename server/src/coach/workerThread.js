import { Piscina } from 'piscina';

/** Tasks are sent ahead, so that the thread does not wait for the main thread between two of them. */
const MAX_SENT_TASK_COUNT = 32;

/**
 * Analysing the longest valid request takes a quarter of a second, which on the main thread would delay every
 * other route. There is one thread, because each holds its own copy of the library and the scorecards.
 */
const workerPool = new Piscina({
  filename: new URL('workerTasks.js', import.meta.url).href,
  minThreads: 1,
  maxThreads: 1,
  concurrentTasksPerWorker: MAX_SENT_TASK_COUNT,
  stricterFIFO: true,
  recordTiming: false,
});

/** Calls the function `name` of workerTasks.js on the worker thread. */
export function runWorkerTask(name, parameters) {
  return workerPool.run(parameters, { name });
}
