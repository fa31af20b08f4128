/** Returns a listener list. `subscribe` returns the function that unsubscribes. */
export function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    hasListeners: () => listeners.size > 0,
  };
}

/** Returns an emitter that holds a value emitted without listeners for the next subscriber, as on a cold start. */
export function createLaunchEmitter() {
  const emitter = createEmitter();
  const pendingValues = [];
  return {
    subscribe(listener) {
      const unsubscribe = emitter.subscribe(listener);
      pendingValues.splice(0).forEach(emitter.emit);
      return unsubscribe;
    },
    emit(value) {
      if (emitter.hasListeners()) emitter.emit(value);
      else pendingValues.push(value);
    },
  };
}
