/** Returns a clock that stays at `initialNow` (a Date or an ISO instant) until `setNow` is called. */
export function createFakeClock(initialNow) {
  let now = initialNow;
  return {
    getNow: () => new Date(now),
    setNow(nextNow) {
      now = nextNow;
    },
  };
}
