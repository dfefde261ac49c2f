// Renders every icon from assets/mark.svg. Run it with `npx tsx scripts/make-icons.mts`.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const ACCENT = '#0A66E0';
/** Android and maskable icons are cropped to their middle two thirds. */
const CROPPED = 0.66;

async function render(file: string, size: number, { share = 1, isClear = false, radius = 0 } = {}) {
  const plate = `<svg width="${size}" height="${size}"><rect width="100%" height="100%" rx="${radius * size}" fill="${isClear ? 'none' : ACCENT}"/></svg>`;
  const mark = await sharp('assets/mark.svg', { density: 800 })
    .resize(Math.round(size * share))
    .toBuffer();
  const icon = sharp(
    await sharp(Buffer.from(plate))
      .composite([{ input: mark }])
      .toBuffer(),
  );
  await mkdir(path.dirname(file), { recursive: true });
  // The App Store refuses an icon that has an alpha channel.
  await (isClear || radius ? icon : icon.removeAlpha()).png().toFile(file);
}

const android = 'android/app/src/main/res';
await render('ios/PhotoHandoverLock/Images.xcassets/AppIcon.appiconset/icon.png', 1024);
await render(`${android}/mipmap-xxxhdpi/ic_launcher.png`, 192, { radius: 0.22 });
await render(`${android}/drawable-xxxhdpi/ic_launcher_mark.png`, 432, {
  share: CROPPED,
  isClear: true,
});
await render(`${android}/drawable-xxxhdpi/ic_tile.png`, 96, { isClear: true });
await render('web/public/icons/icon-192.png', 192, { radius: 0.22 });
await render('web/public/icons/icon-512.png', 512, { radius: 0.22 });
await render('web/public/icons/maskable-512.png', 512, { share: 0.8 });
await render('web/public/icons/apple-touch-icon.png', 180);
