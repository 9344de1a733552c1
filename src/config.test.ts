import {requireHttpsUrl} from './config';

test('requireHttpsUrl returns an HTTPS URL', () => {
  expect(requireHttpsUrl('API_URL', 'https://example.org/api')).toBe(
    'https://example.org/api',
  );
});

test.each(['http://example.org', 'example.org', 'https://', ''])(
  'requireHttpsUrl rejects "%s"',
  url => {
    expect(() => requireHttpsUrl('API_URL', url)).toThrow(
      `API_URL=${url} is not an https:// URL`,
    );
  },
);
