// "Steps" are a generator that yields its progress, from 0 to 1, wherever it can be paused.

const ITEMS_PER_STEP = 100;
const TIME_SLICE_MS = 40;

export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve));
}

export function* forEachInSteps(items, visitItem) {
  for (let index = 0; index < items.length; index += ITEMS_PER_STEP) {
    yield index / items.length;
    items.slice(index, index + ITEMS_PER_STEP).forEach(visitItem);
  }
}

/** Runs `steps` as the part of a longer job that lies between `start` and `end`. */
export function* scaleProgress(steps, [start, end]) {
  let step = steps.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = steps.next();
  }
  return step.value;
}

export function runSteps(steps) {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Pauses after each time slice, so that the JavaScript thread can render and handle touches. */
export async function runStepsAsync(steps, onProgress) {
  let sliceStartMs = Date.now();
  let step = steps.next();
  while (!step.done) {
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress(step.value);
      await yieldToEventLoop();
      sliceStartMs = Date.now();
    }
    step = steps.next();
  }
  return step.value;
}
