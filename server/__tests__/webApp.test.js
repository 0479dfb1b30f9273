import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { sharedSite } from './support/sharedSite.js';

const HASH = '0123456789abcdef0123456789abcdef';
const BUNDLE = `_expo/static/js/web/index-${HASH}.js`;
const FONTS = ['node_modules', '__node_modules', '_node_modules'].map(
  (name) => `assets/${name}/@fonts/Inter.${HASH}.ttf`,
);
const BUILD = {
  'index.html': '<title>App</title>',
  'service-worker.js': 'worker',
  [BUNDLE]: 'bundle',
  [`${BUNDLE}.br`]: brotliCompressSync('bundle'),
  [`${BUNDLE}.gz`]: gzipSync('bundle'),
  ...Object.fromEntries(FONTS.map((font) => [font, 'font'])),
};

const site = sharedSite();

async function serveBuild(folder) {
  await site.stop();
  const script = fileURLToPath(new URL('support/serveBuild.js', import.meta.url));
  await site.start([process.execPath, script, join(site.dataDir, folder)]);
}

async function load(path, headers) {
  const reply = await site.nobody.send('GET', path, undefined, headers);
  return { ...reply, headers: Object.fromEntries(reply.headers) };
}

test('the API runs without a web build', async () => {
  await serveBuild('absent');
  expect(await site.nobody.get('/health')).toEqual({ ok: true });
  await site.nobody.get('/app/', 404);
});

describe('with a web build', () => {
  beforeAll(async () => {
    for (const [name, content] of Object.entries(BUILD)) {
      const file = join(site.dataDir, 'dist', name);
      mkdirSync(dirname(file), { recursive: true });
      writeFileSync(file, content);
    }
    await serveBuild('dist');
  });

  test.each(['/', '/app'])('%s leads to it', async (path) => {
    expect(await load(path)).toMatchObject({ status: 302, headers: { location: '/app/' } });
  });

  test.each([
    ['/app/', 'index.html'],
    ['/app/checklists/17/review?from=a.b', 'index.html'],
    ['/app/service-worker.js', 'service-worker.js'],
  ])('%s is %s, checked for changes on every load', async (path, file) => {
    const { body, headers } = await load(path);
    expect([body, headers['cache-control']]).toEqual([BUILD[file], 'no-cache']);
    const revalidation = { 'if-none-match': headers.etag, 'cache-control': 'max-age=0' };
    expect((await load(path, revalidation)).status).toBe(304);
  });

  test.each([BUNDLE, ...FONTS])('%s may be kept for good', async (file) => {
    const { body, headers } = await load(`/app/${file}`);
    expect([body, headers['cache-control']]).toEqual([BUILD[file], 'public, max-age=31536000, immutable']);
  });

  test.each([
    ['gzip, br', 'br'],
    ['gzip', 'gzip'],
  ])('a browser that accepts %s gets %s', async (accepted, encoding) => {
    expect(await load(`/app/${BUNDLE}`, { 'accept-encoding': accepted })).toMatchObject({
      body: 'bundle',
      headers: {
        'content-encoding': encoding,
        'content-type': expect.stringContaining('javascript'),
        vary: expect.stringMatching(/accept-encoding/i),
      },
    });
  });

  test.each([
    [`gone-${HASH}.js`, 404],
    [`${'long'.repeat(80)}.js`, 404],
    ['index.html/below.js', 404],
    ['100%25.js', 404],
    ['..%2fwarehouse.db', 400],
  ])('/app/%s is refused with %i, which is not cached', async (file, status) => {
    expect(await load(`/app/${file}`)).toMatchObject({ status, headers: { 'cache-control': 'no-store' } });
  });

  test('the page may load only from its own server, with inline styles, and is not upgraded on loopback', async () => {
    const { headers } = await load('/app/');
    const policy = headers['content-security-policy'].split(';');
    expect(policy).toEqual(
      expect.arrayContaining([
        "default-src 'self'",
        "style-src 'self' 'unsafe-inline'",
        "frame-ancestors 'none'",
      ]),
    );
    expect(policy).not.toContain('upgrade-insecure-requests');
    expect(headers).not.toHaveProperty('strict-transport-security');
  });
});
