import { resolveApiUrl } from './resolveApiUrl';

describe('resolveApiUrl', () => {
  it('prefers configuredUrl to the bundler host', () => {
    const actual = resolveApiUrl({
      configuredUrl: 'https://api.example.com',
      bundlerAddress: '192.0.2.7:8081',
    });

    expect(actual).toBe('https://api.example.com');
  });

  it('removes surrounding spaces and the trailing slash', () => {
    const actual = resolveApiUrl({ configuredUrl: ' https://example.com/api/ ' });

    expect(actual).toBe('https://example.com/api');
  });

  it('uses the bundler host when configuredUrl is blank', () => {
    const actual = resolveApiUrl({ configuredUrl: '', bundlerAddress: '192.0.2.7:8081' });

    expect(actual).toBe('http://192.0.2.7:8080');
  });

  it('applies developmentPort to the bundler host', () => {
    const actual = resolveApiUrl({ bundlerAddress: '192.0.2.7:8081', developmentPort: '9000' });

    expect(actual).toBe('http://192.0.2.7:9000');
  });

  it('rejects a configuredUrl without a scheme', () => {
    expect(() => resolveApiUrl({ configuredUrl: 'api.example.com' })).toThrow('https://');
  });

  it('names the missing variable in a release bundle', () => {
    expect(() => resolveApiUrl({})).toThrow('EXPO_PUBLIC_API_URL');
  });
});
