const TIME_SLICE_MS = 50;

/** Returns `async yieldWhenDue()`, which lets the UI run once TIME_SLICE_MS have passed since it last did. */
export function createTimeSlicer() {
  let sliceStartTime = Date.now();

  return async function yieldWhenDue() {
    if (Date.now() - sliceStartTime >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartTime = Date.now();
    }
  };
}
