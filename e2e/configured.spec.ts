import { expect, test } from '@playwright/test';
import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import sirv from 'sirv';
import { button, handOver } from './support/app';
import { photosOf } from './support/colours';
import { storedRecords } from './support/device';

const SITE = '.cache/configured-site';
const reports = [];
let servers, address;

test.describe.configure({ mode: 'serial' });

async function listen(handler) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return Object.assign(server, { host: `localhost:${server.address().port}` });
}

// A second build, with a Sentry DSN and a backend address. Both name a sink on this machine.
test.beforeAll(async () => {
  test.setTimeout(300_000);
  const sink = await listen(async (request, response) => {
    if (request.url.includes('/envelope/')) reports.push(await text(request));
    response.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
  });
  const settings = {
    EXPO_PUBLIC_SENTRY_DSN: `http://key@${sink.host}/1`,
    EXPO_PUBLIC_BACKEND_URL: `http://${sink.host}`,
  };
  execSync(`npx vite build --outDir ../${SITE}`, {
    env: { ...process.env, ...settings },
    stdio: 'pipe',
  });
  servers = [sink, await listen(sirv(SITE))];
  address = `http://${servers[1].host}/`;
});

test.afterAll(() => servers.forEach((server) => server.close()));

test('an error with ids and names in it reaches the sink with none of them', async ({ page }) => {
  await page.goto(address);
  await handOver(page, await photosOf('red'));
  const [id] = JSON.parse((await storedRecords(page))['records\\session']).value.itemIds;
  const secrets = [id, 'red.jpg', 'blob:', 'Holiday with Sam'];
  await expect
    .poll(async () => {
      await page.evaluate((words) => {
        console.log(words);
        setTimeout(() => {
          throw new RangeError(`${words}\n    at open (blob:http://localhost/red.jpg:1:1)`);
        });
      }, secrets.join(' '));
      return reports.join();
    })
    .toContain('"type":"RangeError"');
  expect(secrets.filter((secret) => reports.join().includes(secret))).toEqual([]);
  expect(reports.filter((report) => !report.includes('{"type":"event"}'))).toEqual([]);
});

test('pointed at a backend, the browser says that plans are bought on a phone', async ({
  page,
}) => {
  await page.goto(address);
  await button(page, 'Plan: Free').tap();
  await expect(page.getByText(/Plans are bought in the iPhone and Android apps/)).toBeVisible();
  await expect(button(page, 'Start Free Trial')).toHaveCount(0);
});
