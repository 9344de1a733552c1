const {assertReleaseConfig} = require('./releaseConfig');

const VALID_CONFIG = {
  API_URL: 'https://example.org/api',
  PRIVACY_POLICY_URL: 'https://example.org/privacy',
  IMPRINT_URL: 'https://example.org/imprint',
};

test('accepts three HTTPS URLs', () => {
  expect(() => assertReleaseConfig(VALID_CONFIG)).not.toThrow();
});

test.each(['http://example.org', 'example.org', 'https://', 'https://:8000'])(
  'rejects API_URL=%s',
  url => {
    expect(() => assertReleaseConfig({...VALID_CONFIG, API_URL: url})).toThrow(
      `API_URL=${url} is not an https:// URL`,
    );
  },
);

test('rejects a missing setting', () => {
  expect(() =>
    assertReleaseConfig({...VALID_CONFIG, IMPRINT_URL: undefined}),
  ).toThrow('IMPRINT_URL= is not an https:// URL');
});
