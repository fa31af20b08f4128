import { AxiosError, CanceledError } from 'axios';
import { omit } from 'es-toolkit';

const ADVANCED_LIMIT = 10;
const MAX_SCAN_PAGE_COUNT = 30;
const UNREADABLE_PDF_STATUS = 422;
const STATUSES_BY_CODE = {
  subscription_required: 402,
  file_too_large: 413,
  allowance_used: 429,
  server_error: 500,
  server_busy: 503,
  timeout: 504,
};

function createCannedDay(dayNumber, date, scenes) {
  return {
    id: `day-${dayNumber}`,
    date,
    dayNumber,
    block: null,
    unit: null,
    isAdvance: false,
    unitCall: '07:00',
    myCall: '06:30',
    isMyCallFallback: false,
    wrap: '18:00',
    unitBase: 'Harbour Car Park, Quay Road',
    notes: null,
    scenes,
    castNumbers: [...new Set(scenes.flatMap((scene) => scene.castNumbers))],
    evidence: {},
    confidence: 1,
  };
}

const CANNED_DAYS = [
  createCannedDay(1, '2027-06-07', [
    { number: '12', description: 'EXT. HARBOUR WALL - DAY', castNumbers: ['1', '2'], pages: '1 2/8' },
    { number: '14', description: 'INT. NET LOFT - DAY', castNumbers: ['1'], pages: '4/8' },
  ]),
  createCannedDay(2, '2027-06-08', [
    { number: '20', description: 'INT. CHAPEL - DAY', castNumbers: ['2', '3'], pages: '2' },
  ]),
  createCannedDay(3, '2027-06-09', [
    { number: '31', description: 'EXT. CLIFF PATH - DUSK', castNumbers: ['1', '3'], pages: '7/8' },
  ]),
];

function createExtractResponse({ days = CANNED_DAYS, ...overrides } = {}) {
  return {
    kind: 'schedule',
    colour: null,
    colourName: null,
    issueDate: null,
    pageCount: 1,
    days: days.map((day) => omit(day, ['scenes'])),
    scenes: days.flatMap((day) => (day.scenes ?? []).map((scene) => ({ ...scene, shootDayId: day.id }))),
    confidence: 1,
    scanPages: [],
    ...overrides,
  };
}

function waitForAbort(signal) {
  return new Promise((resolve, reject) => signal.addEventListener('abort', () => reject(new CanceledError())));
}

/** A stand-in for the server. Pass its `adapter` to `createApiService`, so that the real client runs above it. */
export function createFakeApi({ periodStart = '2027-06-01', resetDate = '2027-07-01' } = {}) {
  const plansByInstallId = new Map();
  const detailsByCode = { allowance_used: { resetDate }, scan_too_long: { maxPageCount: MAX_SCAN_PAGE_COUNT } };
  const requests = [];
  let advancedUsed = 0;
  let extractResponse = createExtractResponse();
  let failure = null;

  function getEntitlement(installId) {
    const plan = plansByInstallId.get(installId);
    const subscription = plan
      ? { active: true, plan, periodStart, resetDate, advancedUsed }
      : { active: false, plan: 'none', periodStart: null, resetDate: null, advancedUsed: 0 };
    return { ...subscription, advancedLimit: ADVANCED_LIMIT };
  }

  function findRefusalCode(installId) {
    if (!plansByInstallId.has(installId)) {
      return 'subscription_required';
    }
    return advancedUsed >= ADVANCED_LIMIT ? 'allowance_used' : null;
  }

  function createResponseError(config, code) {
    const status = STATUSES_BY_CODE[code] ?? UNREADABLE_PDF_STATUS;
    const data = { code, message: `The API stand-in refused with code=${code}`, details: detailsByCode[code] ?? {} };
    const axiosCode = status >= 500 ? AxiosError.ERR_BAD_RESPONSE : AxiosError.ERR_BAD_REQUEST;
    return new AxiosError(data.message, axiosCode, config, null, { status, data, headers: {}, config });
  }

  async function extractSchedule(config, installId) {
    config.onUploadProgress({ loaded: 1, total: 1 });
    if (failure === 'hang') {
      return waitForAbort(config.signal);
    }
    const code = failure ?? findRefusalCode(installId);
    if (code) {
      throw createResponseError(config, code);
    }
    advancedUsed += 1;
    return extractResponse;
  }

  return {
    /** Every request so far: `{ method, url, headers, data }`. */
    requests,

    async adapter(config) {
      const { method, url, headers, data } = config;
      requests.push({ method, url, headers: headers.toJSON(), data });
      if (failure === 'offline') {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
      const installId = headers.get('X-Install-Id');
      const body = url === '/v1/extract' ? await extractSchedule(config, installId) : getEntitlement(installId);
      return { status: 200, data: body, headers: {}, config };
    },

    async grantSubscription(installId, plan = 'monthly') {
      plansByInstallId.set(installId, plan);
      return getEntitlement(installId);
    },

    revokeSubscription(installId) {
      plansByInstallId.delete(installId);
    },

    setAdvancedUsed(count) {
      advancedUsed = count;
    },

    /** Replaces fields of the canned response, for example `{ days }`. Each day may carry its own `scenes`. */
    setExtractResponse(overrides) {
      extractResponse = createExtractResponse(overrides);
    },

    /**
     * 'offline' fails every request. 'hang' holds an extraction until it is aborted. A server error code, such as
     * 'timeout' or 'encrypted', refuses extractions with that code. null restores normal service.
     */
    setFailure(nextFailure) {
      failure = nextFailure;
    },
  };
}
