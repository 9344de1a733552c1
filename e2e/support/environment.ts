import fs from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const API_PORT = process.env.E2E_API_PORT ?? '8100';
export const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '8180';
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap(directory =>
        CHROMIUM_NAMES.map(name => path.join(directory, name)),
      )
      .find(candidate => fs.existsSync(candidate));
  if (executablePath === undefined) {
    throw new Error(
      'Chromium is not on PATH: install it, or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}
