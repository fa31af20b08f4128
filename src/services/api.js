import { create as createAxiosClient, isAxiosError, isCancel } from 'axios';

import { AppError } from '../domain/AppError';

/** @typedef {import('../generated/api').components['schemas']} Schemas */

const ENTITLEMENT_TIMEOUT_MS = 15_000;
const EXTRACTION_TIMEOUT_MS = 60_000;

/** The user's own file name can name the production, so it is never sent. */
const UPLOAD_FILE_NAME = 'schedule.pdf';

/** Server codes that the app explains to the user. Any other refusal becomes `server_error`. */
const EXPLAINED_ERROR_CODES = [
  'allowance_used',
  'corrupt_pdf',
  'encrypted',
  'file_too_large',
  'no_days_found',
  'not_pdf',
  'scan_too_long',
  'server_busy',
  'subscription_required',
  'timeout',
  'too_many_pages',
  'too_much_content',
];

function convertErrorResponse({ status, data }) {
  /** @type {Partial<Schemas['ErrorResponse']>} A gateway's error page has none of these fields. */
  const { code, message, details } = data ?? {};
  if (EXPLAINED_ERROR_CODES.includes(code)) {
    return new AppError(code, message, details);
  }
  return new AppError('server_error', `The server responded with status=${status}, code=${code}`);
}

function convertRequestError(error) {
  if (isCancel(error)) {
    return new AppError('cancelled', 'The request was aborted');
  }
  if (!isAxiosError(error)) {
    return error;
  }
  return error.response ? convertErrorResponse(error.response) : new AppError('offline', error.message);
}

/** Returns the response body. Uses its own timer, because Android reports axios's `timeout` as a network error. */
async function sendRequest(client, { installId, timeoutMs, signal, ...config }) {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  let didTimeOut = false;
  const timerId = setTimeout(() => {
    didTimeOut = true;
    abortRequest();
  }, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) {
    abortRequest();
  }

  try {
    const headers = { 'X-Install-Id': installId };
    const { data } = await client.request({ ...config, headers, signal: controller.signal });
    if (typeof data !== 'object' || data === null) {
      throw new AppError('server_error', 'The response body is not a JSON object');
    }
    return data;
  } catch (error) {
    throw didTimeOut ? new AppError('timeout', `No response within ${timeoutMs} ms`) : convertRequestError(error);
  } finally {
    clearTimeout(timerId);
    signal?.removeEventListener('abort', abortRequest);
  }
}

function createUploadForm({ filePart, department, matchTerms }) {
  const form = new FormData();
  form.append('department', department);
  form.append('matchTerms', matchTerms.join(', '));
  form.append('file', filePart, UPLOAD_FILE_NAME);
  return form;
}

/** The client of the extraction server. `adapter` replaces axios's transport. Methods reject with `AppError`. */
export function createApiService({ baseUrl, adapter }) {
  const client = createAxiosClient({ baseURL: baseUrl, adapter });

  return {
    /** @returns {Promise<Schemas['Entitlement']>} */
    getEntitlement(installId) {
      return sendRequest(client, {
        method: 'get',
        url: '/v1/entitlement',
        installId,
        timeoutMs: ENTITLEMENT_TIMEOUT_MS,
      });
    },

    /** @returns {Promise<Schemas['ExtractionResult']>} */
    extractSchedule({ installId, filePart, department, matchTerms, signal, onUploadProgress }) {
      return sendRequest(client, {
        method: 'post',
        url: '/v1/extract',
        data: createUploadForm({ filePart, department, matchTerms }),
        installId,
        timeoutMs: EXTRACTION_TIMEOUT_MS,
        signal,
        onUploadProgress: ({ loaded, total }) => {
          if (total) {
            onUploadProgress?.(Math.min(loaded / total, 1));
          }
        },
      });
    },
  };
}
