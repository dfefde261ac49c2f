import { expect, test } from '@playwright/test';
import {
  button,
  endSession,
  fromOwnerMenu,
  goTo,
  gridCells,
  handOver,
  openApp,
  pick,
  startTrial,
  toggle,
  viewerPage,
} from './support/app';
import { addAuthenticator } from './support/authenticator';
import { allColours, coloursOnScreen, expectShown, photosOf } from './support/colours';
import { addShareSheet, expectCopies, shareIn, storedFileCount } from './support/device';
import { swipe } from './support/touch';
import { fixture } from '../test/fixtures';

const sets = (page) => page.getByTestId('history-set').filter({ visible: true });
const openSet = (page, index) => sets(page).nth(index).getByRole('button').first().tap();

async function openOnPlus(page) {
  await openApp(page);
  await startTrial(page);
}

async function openHistoryWith(page, ...shown) {
  await openOnPlus(page);
  for (const colours of shown) {
    await handOver(page, await photosOf(...colours));
    await endSession(page);
  }
  await goTo(page, 'History');
}

async function expectGrid(page, count) {
  await button(page, 'Grid').tap();
  await expect(gridCells(page)).toHaveCount(count);
}

test('acceptance check 1: on the free plan a pick of 6 stops at 5', async ({ page }) => {
  await openApp(page);
  await pick(page, await photosOf(...allColours.slice(0, 6)));
  await expect(page.getByText('Kept the first 5')).toBeVisible();
  await button(page, 'Hand Over').tap();
  await expectGrid(page, 5);
  await expect
    .poll(async () => (await coloursOnScreen(page)).sort())
    .toEqual(allColours.slice(0, 5).sort());
});

test('acceptance check 2: a session of 3 has no fourth item anywhere', async ({ page }) => {
  await openApp(page);
  await handOver(page, await photosOf('red', 'green', 'blue'));
  for (const colour of ['green', 'blue', 'blue', 'blue']) {
    await swipe(page, 'left');
    await expectShown(page, colour);
  }
  await expectGrid(page, 3);
  await gridCells(page).nth(1).tap();
  await expectShown(page, 'green');
});

test('acceptance check 3: while locked, Back and End prompt, and a failure keeps the Viewer', async ({
  page,
}) => {
  const authenticator = await addAuthenticator(page);
  await openOnPlus(page);
  await handOver(page, await photosOf('red', 'green'), ['Lock']);
  await authenticator.setVerifies(false);
  await page.goBack();
  await expect(page.getByText('Not confirmed')).toHaveCount(1);
  await button(page, 'Owner menu').tap();
  await expect(page.getByText('Not confirmed')).toHaveCount(2);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expectShown(page, 'red');

  await authenticator.setVerifies(true);
  await endSession(page);
});

test('acceptance check 4: after 2 reveals of 4 the grid has 2 thumbnails', async ({ page }) => {
  await openOnPlus(page);
  await handOver(page, await photosOf('red', 'green', 'blue', 'yellow'), ['One at a Time']);
  await swipe(page, 'left');
  await expectShown(page, 'green');
  await expectGrid(page, 2);
  await expect.poll(async () => (await coloursOnScreen(page)).sort()).toEqual(['green', 'red']);
});

test('acceptance check 5: Start Over leaves only the first photo', async ({ page }) => {
  await openOnPlus(page);
  await handOver(page, await photosOf('red', 'green', 'blue'));
  await button(page, 'Next').tap();
  await fromOwnerMenu(page, 'Start Over');
  await expect.poll(() => coloursOnScreen(page)).toEqual(['red']);
  await expectGrid(page, 1);
});

test('acceptance check 6: sharing while locked lists every item and stays locked', async ({
  page,
}) => {
  await addAuthenticator(page);
  const shares = await addShareSheet(page);
  await openOnPlus(page);
  await handOver(page, await photosOf('red', 'green', 'blue'), ['Lock']);
  await fromOwnerMenu(page, 'Share');
  await expect
    .poll(() => shares.flat().map(({ name }) => name))
    .toEqual(['red.jpg', 'green.jpg', 'blue.jpg']);
  await expect(button(page, 'Unlock')).toBeVisible();
});

test('acceptance check 7: a renamed, pinned and extended set is listed first', async ({ page }) => {
  await openHistoryWith(page, ['red', 'green'], ['blue']);
  await openSet(page, 1);
  await button(page, 'Rename').tap();
  await page.getByLabel('Name', { exact: true }).fill('<img src=x> 夏 {{count}}');
  await button(page, 'Save').tap();
  await button(page, 'Pin').tap();
  await pick(page, await photosOf('yellow'), 'Add Photos');
  await expect(button(page, 'Remove photo 3')).toBeVisible();
  await expectCopies(page, 4);
  await page.reload();
  await goTo(page, 'History');
  await expect(sets(page).first()).toContainText('<img src=x> 夏 {{count}}Pinned · 3 items');
});

test("acceptance check 8: deleting a set deletes the app's copies and spares the picked files", async ({
  page,
}, info) => {
  const { mkdir, readFile, writeFile } = await import('node:fs/promises');
  const [{ buffer }] = await photosOf('red');
  const original = info.outputPath('red.jpg');
  await mkdir(info.outputDir, { recursive: true });
  await writeFile(original, buffer);
  await openHistoryWith(page, ['green']);
  await goTo(page, 'Home');
  await handOver(page, [original]);
  await endSession(page);
  await expectCopies(page, 2);
  await openSet(page, 0);
  await button(page, 'Delete').tap();
  await button(page, 'Delete Set').tap();
  await expectCopies(page, 1);
  expect(await readFile(original)).toEqual(buffer);
});

test('acceptance check 9: expiry empties History and its copies, and the tier is free', async ({
  page,
}) => {
  await openHistoryWith(page, ['red', 'green']);
  await expectCopies(page, 2);
  await goTo(page, 'Settings');
  await button(page, 'Simulate Expiry').tap();
  await button(page, 'End Plan').tap();
  await expectCopies(page, 0);
  await goTo(page, 'Home');
  await expect(button(page, 'Plan: Free')).toBeVisible();
  await goTo(page, 'History');
  await button(page, 'Subscribe').tap();
  await expect(page.getByText('No sets yet')).toBeVisible();
});

test('acceptance check 10: with Skip choice the Viewer opens directly', async ({ page }) => {
  await openApp(page);
  await goTo(page, 'Settings');
  await toggle(page, 'Skip choice').tap();
  await goTo(page, 'Home');
  await pick(page, await photosOf('red', 'green'));
  await expectShown(page, 'red');
});

test('acceptance check 11: a video shared in on the free plan opens the Paywall', async ({
  page,
}) => {
  await openApp(page);
  await shareIn(page, [fixture.video()]);
  await expect(page.getByText('Send photos straight here')).toBeVisible();
  await button(page, 'Start Free Trial').tap();
  await button(page, 'Hand Over').tap();
  await expect(viewerPage(page).locator('video')).toBeVisible();
});

test('acceptance check 12: a photo whose file is gone is skipped', async ({ page }) => {
  await openApp(page);
  await handOver(page, await photosOf('red', 'green', 'blue'));
  await expectCopies(page, 3);
  await storedFileCount(page, ['green.jpg']);
  await page.reload();
  await expectShown(page, 'red');
  await swipe(page, 'left');
  await expectShown(page, 'blue');
  await expectGrid(page, 3);
});
