import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

export const projectDirectory = path.join(__dirname, '../..');
const outputDirectory = path.join(projectDirectory, 'build/e2e');
export const serverExecutablePath = path.join(outputDirectory, 'server');
export const bundlePath = path.join(outputDirectory, 'bundle.js');

export default function buildServerAndPreview(): void {
  const options = { cwd: projectDirectory };
  mkdirSync(outputDirectory, { recursive: true });
  execFileSync(
    'go',
    ['-C', 'server', 'build', '-o', serverExecutablePath, './dev'],
    options,
  );
  execFileSync(
    'npx',
    [
      'metro',
      'build',
      'dev/index.tsx',
      '--config=dev/metro.config.js',
      '--platform=web',
      '--minify=false',
      `--out=${bundlePath}`,
    ],
    options,
  );
}
