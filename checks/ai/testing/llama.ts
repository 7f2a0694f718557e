import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { languageModel, visionModel } from './tinyModel';

const freePort = async () => {
  const holder = createServer().listen(0, '127.0.0.1');
  await once(holder, 'listening');
  const { port } = holder.address();
  await once(holder.close(), 'close');
  return port;
};

/**
 * Starts `llama-server` on loopback and one thread, with a model made on the spot. Random weights
 * write no sentence, so `says` is a grammar's rule that holds them to one.
 */
export const startLlama = async ({ says = '', takesImages = false }) => {
  const folder = await mkdtemp(path.join(os.tmpdir(), 'tiny-model-'));
  await writeFile(path.join(folder, 'language.gguf'), languageModel());
  await writeFile(path.join(folder, 'vision.gguf'), visionModel());
  const port = await freePort();
  const child = spawn(
    process.env.LLAMA_SERVER ?? 'llama-server',
    [
      ...['--model', 'language.gguf', '--ctx-size', '4096', '--offline'],
      ...['--host', '127.0.0.1', '--port', String(port), '--api-key', 'key'],
      ...['--threads', '1', '--parallel', '1', '--seed', '1'],
      ...(says ? ['--grammar', `root ::= ${says}`] : []),
      ...(takesImages ? ['--mmproj', 'vision.gguf'] : []),
    ],
    { cwd: folder, stdio: 'ignore' },
  );
  await once(child, 'spawn');
  const exited = once(child, 'exit');

  const url = `http://127.0.0.1:${port}`;
  const isReady = () =>
    fetch(`${url}/health`).then(
      response => response.ok,
      () => false,
    );
  while (!(await isReady())) {
    if (child.exitCode !== null || child.signalCode) {
      throw new Error('llama-server did not load the model');
    }
    await sleep(100);
  }

  return {
    env: { AI_BASE_URL: `${url}/v1`, AI_MODEL: 'tiny', AI_API_KEY: 'key' },
    /** Suspends the process, which is as slow as a model can be. */
    pause: () => child.kill('SIGSTOP'),
    resume: () => child.kill('SIGCONT'),
    close: async () => {
      child.kill('SIGKILL');
      await exited;
      await rm(folder, { recursive: true });
    },
  };
};
