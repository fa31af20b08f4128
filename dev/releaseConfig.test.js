function loadApiBaseUrl(environment) {
  jest.resetModules();
  jest.replaceProperty(process, 'env', environment);
  return require('../app.config').extra.apiBaseUrl;
}

afterEach(() => jest.restoreAllMocks());

test('a release takes an HTTPS server address', () => {
  const apiBaseUrl = loadApiBaseUrl({ NODE_ENV: 'production', CALLSLATE_API_URL: 'https://api.callslate.test' });

  expect(apiBaseUrl).toBe('https://api.callslate.test');
});

test.each([undefined, '', 'https://', 'api.callslate.test', 'http://api.callslate.test'])(
  'a release rejects the server address %p',
  (apiUrl) => {
    expect(() => loadApiBaseUrl({ NODE_ENV: 'production', CALLSLATE_API_URL: apiUrl })).toThrow(
      'Set CALLSLATE_API_URL',
    );
  },
);

test('a development build needs no server address', () => {
  expect(loadApiBaseUrl({ NODE_ENV: 'development' })).toBeUndefined();
});
