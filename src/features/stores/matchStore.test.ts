import { matchStore } from './matchStore';

const PRESETS = [
  { id: 'acme', domains: ['acme.example', 'acm.example'] },
  { id: 'acme-uk', domains: ['acme.example'], pathPrefixes: ['/uk/'] },
  { id: 'acme-kids', domains: ['kids.acme.example'] },
  { id: 'regional', domains: ['regional.example'], pathPrefixes: ['/us/'] },
].map((preset) => ({ ...preset, name: preset.id, windowDays: 30 }));

describe('matchStore', () => {
  it.each([
    ['a domain', 'https://WWW.Acme.example/p/1', 'acme'],
    ['a second domain', 'https://acm.example/1', 'acme'],
    ['a subdomain', 'https://m.acme.example/p/1', 'acme'],
    ['a path prefix in any case', 'https://acme.example/UK/p/1', 'acme-uk'],
    ['only a whole path segment', 'https://acme.example/ukulele', 'acme'],
    ['the longer domain before a path prefix', 'https://kids.acme.example/uk/p/1', 'acme-kids'],
  ])('matches %s', (_description, url, expectedId) => {
    expect(matchStore(url, PRESETS)?.id).toBe(expectedId);
  });

  it.each([
    'https://notacme.example/',
    'https://acme.example.other.example/',
    'https://other.example/?e=a@acme.example',
    'https://regional.example/ch/p/1',
    'not a url',
  ])('returns null for %s', (url) => {
    expect(matchStore(url, PRESETS)).toBeNull();
  });
});
