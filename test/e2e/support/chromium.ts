import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const folders = (process.env.PATH ?? '').split(delimiter);
const onPath = ['chromium', 'chromium-browser', 'google-chrome']
  .flatMap((name) => folders.map((folder) => join(folder, name)))
  .find(existsSync);

export const launchOptions = {
  // With neither, Playwright looks for the browser that it installs itself.
  executablePath: process.env.CHROMIUM_PATH || onPath,
  args: ['--disable-gpu', '--disable-quic'],
};
