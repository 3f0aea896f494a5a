import { toDownloadError } from './toDownloadError';

it.each([
  ['Unable to download a file: HTTP 503', 'unavailable'],
  ['Unable to download a file: server returned HTTP 500', 'unavailable'],
  ['Unable to download a file: Failed to connect to /192.168.1.10:443', 'network'],
  ['Unable to download a file: The Internet connection appears to be offline.', 'network'],
])('maps "%s" to the code %s', (message, expected) => {
  expect(toDownloadError(new Error(message)).code).toBe(expected);
});
