/** Returns `enqueue(job)`, which runs async jobs one at a time, in call order, and returns the job's promise. */
export function createSerialQueue() {
  let lastJob = Promise.resolve();
  return function enqueue(job) {
    lastJob = Promise.allSettled([lastJob]).then(() => job());
    return lastJob;
  };
}
