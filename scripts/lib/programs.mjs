import { existsSync } from 'node:fs';
import path from 'node:path';

const ON_MAC = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

/** @param {string[]} programs */
export function onPath(programs) {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const files = programs.flatMap((program) => folders.map((folder) => path.join(folder, program)));
  return files.find((file) => existsSync(file));
}

/** The system's Chromium, or undefined, which makes Playwright use its own download. */
export function chromiumPath() {
  const found = onPath(['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable']);
  return process.env.CHROMIUM_PATH ?? found ?? (existsSync(ON_MAC) ? ON_MAC : undefined);
}
