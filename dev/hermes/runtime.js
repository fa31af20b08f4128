// Import this first. It adds only globals that a phone has (from its newer Hermes, React Native or Expo) and the
// command-line VM lacks, so code that needs anything more fails here as it would there.
import 'core-js/stable/array/at';
import 'core-js/stable/array/find-last';
import 'core-js/stable/array/find-last-index';
import 'core-js/stable/atob';
import 'core-js/stable/object/has-own';
import 'core-js/stable/string/at';
import 'core-js/stable/typed-array/at';

import { TextDecoder, TextEncoder } from '@zxing/text-encoding';
import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller';
import { DOMException } from 'expo/src/winter/DOMException';
import { URL, URLSearchParams } from 'expo/src/winter/url';

const INPUT_CHUNK_LENGTH = 8192;

Object.assign(globalThis, {
  AbortController,
  AbortSignal,
  DOMException,
  TextDecoder,
  TextEncoder,
  URL,
  URLSearchParams,
});
Object.assign(globalThis, { window: globalThis, self: globalThis, navigator: { product: 'ReactNative' } });
// pdf.js extends these two prototypes as it loads, but creates neither while it reads text.
Object.assign(globalThis, { Blob: class {}, Response: class {} });

// The core-js versions would replace the VM's whole Promise.
Promise.allSettled = (promises) =>
  Promise.all(
    promises.map((promise) =>
      Promise.resolve(promise).then(
        (value) => ({ status: 'fulfilled', value }),
        (reason) => ({ status: 'rejected', reason }),
      ),
    ),
  );
Promise.withResolvers = () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
  return resolvers;
};

/** Calls `async main(input)` with the input of runOnHermes (hermesVm.js), and hands its result back. */
export function runMain(main) {
  main(readInput()).then(
    (result) => globalThis.print(JSON.stringify({ result })),
    (error) => globalThis.print(error.stack),
  );
}

function readInput() {
  const [epilogue] = globalThis.HermesInternal.getEpilogues().filter(Boolean);
  const characterCodes = new Uint16Array(epilogue.buffer);
  const chunks = [];
  for (let offset = 0; offset < characterCodes.length; offset += INPUT_CHUNK_LENGTH) {
    chunks.push(String.fromCharCode.apply(null, characterCodes.subarray(offset, offset + INPUT_CHUNK_LENGTH)));
  }
  return JSON.parse(chunks.join(''));
}

export function decodeBase64(base64) {
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}
