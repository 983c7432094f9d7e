import { existsSync } from 'node:fs';
import path from 'node:path';

const executableNames = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const executablePath =
    CHROMIUM_PATH ??
    PATH.split(path.delimiter)
      .flatMap(directory =>
        executableNames.map(name => path.join(directory, name)),
      )
      .find(existsSync);
  if (!executablePath) {
    throw new Error(
      `None of ${executableNames.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}
