import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const ROOT = path.resolve(__dirname, '../..');
const CLI = ['--import', 'tsx', 'server/cli.ts'];

const optionsOf = env => ({
  cwd: ROOT,
  env: {
    PATH: process.env.PATH,
    TSX_TSCONFIG_PATH: 'server/tsconfig.json',
    ...env,
  },
});

/** Runs the real command to its end. */
export const runCommand = (env, ...args) =>
  new Promise(resolve => {
    execFile(
      process.execPath,
      [...CLI, ...args],
      optionsOf(env),
      (error, stdout, stderr) =>
        resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });

/** Starts the real command as a server on a free port. */
export const spawnServer = async env => {
  const child = spawn(process.execPath, CLI, optionsOf({ ...env, PORT: '0' }));
  const exited = once(child, 'exit');
  let output = '';
  const url = await new Promise((resolve, reject) => {
    const read = chunk => {
      output += chunk;
      const address = output.match(/(http:\S+)\/app\//);
      if (address) {
        resolve(address[1]);
      }
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    exited.then(() => reject(new Error(output)));
  });
  return {
    url,
    /** Resolves to the exit code. */
    stop: async signal => {
      child.kill(signal);
      return (await exited)[0];
    },
  };
};
