import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import express from 'express';
import { createPreviewRoutes } from '../../dev/previewRoutes';
import {
  bundlePath,
  projectDirectory,
  serverExecutablePath,
} from './globalSetup';

export interface Servers {
  apiUrl: string;
  previewUrl: string;
  stop: () => Promise<void>;
}

async function readServerUrl(output: Readable): Promise<string> {
  for await (const line of createInterface({ input: output })) {
    const url = /^Server ready at (\S+)/.exec(line)?.[1];
    if (url) {
      return url;
    }
  }
  throw new Error('The dev server exited before it was ready');
}

/** Starts the Go dev server on a scratch database, and the preview that talks to it. */
export async function startServers(
  now: string,
  hasDemoData: boolean,
): Promise<Servers> {
  const preview = express();
  const previewServer = preview.listen(0, '127.0.0.1');
  await once(previewServer, 'listening');
  const previewPort = (previewServer.address() as AddressInfo).port;

  const apiProcess = spawn(
    serverExecutablePath,
    ['-scratch', `-seed=${hasDemoData}`],
    {
      env: {
        ...process.env,
        PORT: '0',
        DEV_CLOCK: now,
        APP_PORT: String(previewPort),
        REDIS_URL: '',
        // Tests provoke warnings on purpose, such as a declined capture.
        LOG_LEVEL: 'error',
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const apiUrl = await readServerUrl(apiProcess.stdout);

  preview
    .use(createPreviewRoutes({ apiUrl, bundleUrl: '/bundle.js' }))
    .use(express.static(path.dirname(bundlePath)))
    .use(
      '/assets/assets',
      express.static(path.join(projectDirectory, 'assets')),
    );

  return {
    apiUrl,
    previewUrl: `http://localhost:${previewPort}`,
    async stop() {
      previewServer.close().closeAllConnections();
      apiProcess.kill();
      await once(apiProcess, 'exit');
    },
  };
}
