const WRITE_METHODS = {
  calendar: ['createEvent', 'updateEvent', 'deleteEvent'],
  asyncStorage: ['setItem', 'multiRemove'],
};

/**
 * Counts the calendar and storage writes of `services` together, and returns `setFault(fault | null)`. Write number
 * `fault.writeNumber` from then on rejects; with `isApplied`, a calendar write takes effect first. With `isRestart`
 * every later write rejects too, which leaves the same data behind as a killed process.
 */
export function injectFaults(services) {
  let fault = null;
  let writeCount = 0;

  function wrapWrite(write, canApplyAndFail) {
    return async (...args) => {
      writeCount += 1;
      const isFaultyWrite = writeCount === fault?.writeNumber;
      const hasStopped = fault?.isRestart && writeCount > fault.writeNumber;
      if (!isFaultyWrite && !hasStopped) return write(...args);
      if (isFaultyWrite && fault.isApplied && canApplyAndFail) await write(...args);
      throw new Error(`Injected fault at writeCount=${writeCount}`);
    };
  }

  for (const [serviceName, methodNames] of Object.entries(WRITE_METHODS)) {
    const service = services[serviceName];
    for (const methodName of methodNames)
      service[methodName] = wrapWrite(service[methodName], serviceName === 'calendar');
  }

  return function setFault(nextFault) {
    fault = nextFault;
    writeCount = 0;
  };
}
