#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';

const DEFAULT_PORT = 4173;
const site = path.resolve(process.argv[2] ?? path.join(import.meta.dirname, '../dist/web'));
const port = Number(process.env.PORT || DEFAULT_PORT);

/** @param {string} message */
function fail(message) {
  console.error(message);
  process.exit(1);
}

if (!Number.isInteger(port) || port < 0 || port > 65535) {
  fail(`PORT must be a number from 0 to 65535, not "${process.env.PORT ?? ''}".`);
}
if (!existsSync(path.join(site, 'index.html'))) {
  fail(`There is no built site in ${site}. Run "npm run build" first.`);
}

const server = createServer(
  sirv(site, {
    single: true,
    etag: true,
    setHeaders(response, pathname) {
      const hasHashedName = pathname.startsWith('/assets/');
      response.setHeader(
        'Cache-Control',
        hasHashedName ? 'max-age=31536000,immutable' : 'no-cache',
      );
      response.setHeader('X-Content-Type-Options', 'nosniff');
      // The page's own policy is a meta tag, which cannot carry this directive.
      response.setHeader('Content-Security-Policy', "frame-ancestors 'none'");
    },
  }),
);

server.on('error', (error) => {
  fail(`Cannot serve on port ${port}: ${error.message}. Set PORT to use another.`);
});
server.listen(port, process.env.HOST || '127.0.0.1', () => {
  const address = /** @type {import('node:net').AddressInfo} */ (server.address());
  console.log(`Photo Handover Lock is at http://localhost:${address.port}`);
});
