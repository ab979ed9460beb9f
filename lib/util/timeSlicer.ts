/** A quarter of a 60 Hz frame, since a slice overruns by the step in progress. */
const SLICE_DURATION_MS = 4;

/** Returns a function for a long loop to await between steps, so that frames render meanwhile. */
export function createTimeSlicer(): () => Promise<void> {
  let sliceStartMs = Date.now();
  return async () => {
    if (Date.now() - sliceStartMs < SLICE_DURATION_MS) return;
    await new Promise((resolve) => setTimeout(resolve));
    sliceStartMs = Date.now();
  };
}
