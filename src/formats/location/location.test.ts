import libheif from 'libheif-js/wasm-bundle';
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { fixture, sharedManifest, sharedPhotos } from '../../../test/fixtures';
import { cleaned, probe } from '../testing/buffers';

const hash = (bytes) => createHash('sha256').update(bytes).digest('hex');
const scratch = mkdtempSync(path.join(tmpdir(), 'shared-copy-'));
afterAll(() => rmSync(scratch, { recursive: true }));

function runOn(buffer, command, argumentsFor) {
  const file = path.join(scratch, 'file');
  writeFileSync(file, buffer);
  return execFileSync(command, argumentsFor(file), { encoding: 'utf8' });
}

async function pixelsOf(buffer) {
  const { facts } = await probe(buffer);
  if (facts.isVideo) {
    return runOn(buffer, 'ffmpeg', (file) => ['-v', 'error', '-i', file, '-sn', '-f', 'md5', '-']);
  }
  if (facts.extension !== 'heic') {
    return hash(
      await sharp(buffer, { animated: true, failOn: 'none', autoOrient: true }).raw().toBuffer(),
    );
  }
  const [image] = new libheif.HeifDecoder().decode(buffer);
  const [width, height] = [image.get_width(), image.get_height()];
  const canvas = { data: new Uint8ClampedArray(width * height * 4), width, height };
  return hash((await new Promise((resolve) => image.display(canvas, resolve))).data);
}

const exiftool = (buffer) =>
  runOn(buffer, 'exiftool', (file) => ['-ee', '-a', '-u', '-G1', '-s', file]).split('\n');
const places = (buffer) =>
  exiftool(buffer).filter((line) =>
    /gps|location|\bcity|country|mcc|ThumbnailImage|PreviewImage\b/i.test(line),
  );
const rendering = (buffer) =>
  exiftool(buffer).filter(
    (line) =>
      /^\[(ICC|MPImage2|XMP-hdrgm)|Orientation|Rotation/.test(line) &&
      !/XMP-tiff|IFD1|Nikon/.test(line),
  );

test.each(['jpg', 'heic', 'png', 'webp', 'gif'] as const)(
  'a %s loses its place and keeps its pixels',
  async (kind) => {
    const { buffer } = fixture.located(kind);
    const copy = await cleaned(buffer);
    expect([buffer, copy].map((bytes) => bytes.includes('Secretville'))).toEqual([true, false]);
    expect(await pixelsOf(copy)).toBe(await pixelsOf(buffer));
  },
);

test.each([
  ['an MP4', () => fixture.located('mp4')],
  ['a WebM', () => fixture.located('webm')],
  ["a motion photo's clip", fixture.motionPhoto],
])('%s loses its place and stays what it was', async (_, make) => {
  const { buffer } = await make();
  const copy = await cleaned(buffer);
  expect(
    [buffer, copy].map((bytes) => /Secretville|48\.858/.test(bytes.toString('latin1'))),
  ).toEqual([true, false]);
  expect(await probe(copy)).toEqual(await probe(buffer));
});

test("a JPEG's thumbnail goes even when its location is kept", async () => {
  const { buffer } = fixture.located('jpg');
  const pictures = (bytes) => bytes.toString('latin1').split('\xff\xd8\xff').length - 1;
  const copy = await cleaned(buffer, true);
  expect([pictures(buffer), pictures(copy), copy.includes('Secretville')]).toEqual([2, 1, true]);
});

test('whatever trails a picture is erased', async () => {
  const copy = await cleaned(
    Buffer.concat([(await fixture.jpeg()).buffer, fixture.located('jpg').buffer]),
  );
  expect(copy.subarray(-fixture.located('jpg').buffer.length).every((byte) => byte === 0)).toBe(
    true,
  );
});

test('a file that cannot be vouched for is reported, not passed', async () => {
  expect(await cleaned(fixture.located('tif').buffer)).toBeNull();
});

// These need exiftool and ffmpeg, which CI installs along with pointing at the public files.
const publicFiles = sharedManifest().map(({ file, hasGps }) => [
  file,
  readFileSync(path.join(sharedPhotos, file)),
  hasGps,
]);
const ownFiles = ['jpg', 'heic', 'png', 'webp', 'gif', 'mp4', 'webm'].map((kind) => [
  kind,
  fixture.located(kind).buffer,
  true,
]);

for (const [name, buffer, hasGps] of sharedPhotos ? [...publicFiles, ...ownFiles] : []) {
  test(`exiftool finds no location in the shared copy of ${name}, and its picture is the same`, async () => {
    const copy = await cleaned(buffer);
    if (hasGps) expect(places(buffer)).not.toEqual([]);
    expect(places(copy)).toEqual([]);
    expect(rendering(copy)).toEqual(rendering(buffer));
    expect(await pixelsOf(copy)).toBe(await pixelsOf(buffer));
    const { clip } = (await probe(copy)).facts;
    if (clip) expect(places(copy.subarray(clip.offset, clip.offset + clip.length))).toEqual([]);
  });
}
