import { AxiosHeaders } from 'axios';
import { noop } from 'es-toolkit';

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

async function answerRequest(fakeApi, request) {
  const { pathname } = new URL(request.url());
  const headers = request.headers();
  if (pathname === '/dev/subscription') {
    return { status: 200, data: await fakeApi.grantSubscription(headers['x-install-id'], request.postDataJSON().plan) };
  }
  return fakeApi.adapter({
    method: request.method(),
    url: pathname,
    headers: new AxiosHeaders(headers),
    signal: new AbortController().signal,
    onUploadProgress: noop,
  });
}

/** Answers the server requests of `page` from `fakeApi`, so that screenshots need no server. */
export function routeFakeApi(page, fakeApi) {
  return page.route(/\/(v1\/\w+|dev\/subscription)$/, async (route) => {
    const response = await answerRequest(fakeApi, route.request()).catch((error) => error.response);
    await route.fulfill({ status: response.status, json: response.data, headers: CORS_HEADERS });
  });
}
