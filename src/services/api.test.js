import { AxiosError } from 'axios';

import { createFakeApi } from '../../dev/fakeApi';
import { createApiService } from './api';

const BASE_URL = 'https://api.callslate.invalid';
const INSTALL_ID = '7d1c9a52-3f0e-4b7a-9c55-0e6f2b8d4a11';
const UPLOAD = {
  installId: INSTALL_ID,
  filePart: new Blob(['%PDF-1.7'], { type: 'application/pdf' }),
  department: 'Camera',
  matchTerms: ['2nd AC', 'DIT'],
};

async function createSubscribedApi() {
  const server = createFakeApi();
  await server.grantSubscription(INSTALL_ID, 'annual');
  return { server, api: createApiService({ baseUrl: BASE_URL, adapter: server.adapter }) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('returns the entitlement of the install', async () => {
  const { api } = await createSubscribedApi();

  await expect(api.getEntitlement(INSTALL_ID)).resolves.toEqual({
    active: true,
    plan: 'annual',
    periodStart: '2027-06-01',
    resetDate: '2027-07-01',
    advancedUsed: 0,
    advancedLimit: 10,
  });
});

test('returns the extracted days', async () => {
  const { api } = await createSubscribedApi();

  const { days } = await api.extractSchedule(UPLOAD);

  expect(days.map((day) => day.date)).toEqual(['2027-06-07', '2027-06-08', '2027-06-09']);
});

test('uploads only the department, the match terms and the PDF under a neutral name', async () => {
  const { api, server } = await createSubscribedApi();
  const filePart = new File(['%PDF-1.7'], 'Secret Project.pdf', { type: 'application/pdf' });

  await api.extractSchedule({ ...UPLOAD, filePart });

  expect([...server.requests[0].data]).toEqual([
    ['department', 'Camera'],
    ['matchTerms', '2nd AC, DIT'],
    ['file', expect.objectContaining({ name: 'schedule.pdf', type: 'application/pdf', size: 8 })],
  ]);
});

test('identifies the upload by the install ID alone', async () => {
  const { api, server } = await createSubscribedApi();

  await api.extractSchedule(UPLOAD);

  expect(server.requests).toEqual([
    {
      method: 'post',
      url: '/v1/extract',
      // The transport replaces axios's default Content-Type with one that names the multipart boundary.
      headers: {
        Accept: 'application/json, text/plain, */*',
        'Content-Type': expect.any(String),
        'X-Install-Id': INSTALL_ID,
      },
      data: expect.any(FormData),
    },
  ]);
});

test('reports upload progress as a fraction whenever the total is known', async () => {
  const adapter = async (config) => {
    [{ loaded: 10 }, { loaded: 50, total: 200 }, { loaded: 210, total: 200 }].forEach(config.onUploadProgress);
    return { status: 200, data: {} };
  };
  const onUploadProgress = jest.fn();

  await createApiService({ baseUrl: BASE_URL, adapter }).extractSchedule({ ...UPLOAD, onUploadProgress });

  expect(onUploadProgress.mock.calls).toEqual([[0.25], [1]]);
});

test.each([
  ['offline', 'offline', {}],
  ['subscription_required', 'subscription_required', {}],
  ['allowance_used', 'allowance_used', { resetDate: '2027-07-01' }],
  ['scan_too_long', 'scan_too_long', { maxPageCount: 30 }],
  ['file_too_large', 'file_too_large', {}],
  ['not_pdf', 'not_pdf', {}],
  ['corrupt_pdf', 'corrupt_pdf', {}],
  ['encrypted', 'encrypted', {}],
  ['too_many_pages', 'too_many_pages', {}],
  ['too_much_content', 'too_much_content', {}],
  ['no_days_found', 'no_days_found', {}],
  ['server_busy', 'server_busy', {}],
  ['timeout', 'timeout', {}],
  ['server_error', 'server_error', {}],
  ['invalid_request', 'server_error', {}],
])('maps the failure %s to the code %s', async (failure, code, details) => {
  const { api, server } = await createSubscribedApi();
  server.setFailure(failure);

  await expect(api.extractSchedule(UPLOAD)).rejects.toMatchObject({ name: 'AppError', code, details });
});

test('maps the error page of a gateway to server_error', async () => {
  const response = { status: 502, data: '<h1>Bad Gateway</h1>' };
  const adapter = (config) =>
    Promise.reject(new AxiosError('502', AxiosError.ERR_BAD_RESPONSE, config, null, response));
  const api = createApiService({ baseUrl: BASE_URL, adapter });

  await expect(api.extractSchedule(UPLOAD)).rejects.toMatchObject({ code: 'server_error' });
});

test('does not take a web page for an entitlement', async () => {
  const adapter = async () => ({ status: 200, data: '<h1>Sign in to the hotel network</h1>' });
  const api = createApiService({ baseUrl: BASE_URL, adapter });

  await expect(api.getEntitlement(INSTALL_ID)).rejects.toMatchObject({ code: 'server_error' });
});

test.each([
  [59_999, []],
  [60_000, ['timeout']],
])('after %i ms without a response has rejected with %j', async (elapsedMs, expectedCodes) => {
  const { api, server } = await createSubscribedApi();
  server.setFailure('hang');
  const codes = [];

  api.extractSchedule(UPLOAD).catch((error) => codes.push(error.code));
  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(codes).toEqual(expectedCodes);
});

test('rejects with cancelled when the caller aborts', async () => {
  const { api, server } = await createSubscribedApi();
  server.setFailure('hang');
  const controller = new AbortController();
  const extraction = api.extractSchedule({ ...UPLOAD, signal: controller.signal });
  await jest.advanceTimersByTimeAsync(1000);

  controller.abort();

  await expect(extraction).rejects.toMatchObject({ code: 'cancelled' });
});

test('sends nothing when the signal is already aborted', async () => {
  const { api, server } = await createSubscribedApi();

  await Promise.allSettled([api.extractSchedule({ ...UPLOAD, signal: AbortSignal.abort() })]);

  expect(server.requests).toEqual([]);
});

test('leaves no timer running after a response', async () => {
  const { api } = await createSubscribedApi();

  await api.extractSchedule(UPLOAD);

  expect(jest.getTimerCount()).toBe(0);
});
