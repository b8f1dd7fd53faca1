import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { bundleServer } from '../../apps/server/bundle';
import { MIGRATIONS_DIRECTORY, PDF_TEMPLATES_DIRECTORY } from '../../apps/server/src/paths';
import manifest from '../../package.json' with { type: 'json' };
import { createHttpClient } from './httpClient';
import { startSmtpListener } from './smtpListener';
import { waitUntil } from './waitUntil';

export const NODE_FLAGS = manifest.scripts.start.split(' ').filter((word) => word.startsWith('--'));

type Environment = Record<string, string | undefined>;

/** Runs Node with `args` until it logs its address, as Fastify does. Its output goes to `logPath`. */
export async function startListeningProcess(args: string[], env: Environment, logPath: string) {
  const logFile = openSync(logPath, 'a');
  const child = spawn(process.execPath, args, {
    env,
    cwd: tmpdir(),
    stdio: ['ignore', logFile, logFile],
  });
  closeSync(logFile);
  const exit = once(child, 'exit');
  const readLog = () => readFileSync(logPath, 'utf8');

  /** Returns the exit code, which is `null` for a process that a signal killed. */
  const waitForExit = async () => (await exit)[0];

  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return waitForExit();
  }

  try {
    const url = await waitUntil(() => {
      if (child.exitCode !== null) throw new Error(`Exit code ${child.exitCode}: ${readLog()}`);
      return /listening at (http:[\w/.:]+)/.exec(readLog())?.[1];
    });
    return { url, pid: child.pid, request: createHttpClient(url), readLog, stop, waitForExit };
  } catch (error) {
    await stop('SIGKILL');
    throw error;
  }
}

/**
 * Bundles the server as `npm run build` does, into a temporary directory, to run it in child
 * processes. They send e-mail to `smtpListener`. `remove` ends them and deletes the bundle.
 */
export async function createServerBuild() {
  // Inside the workspace, so that the bundle resolves its dependencies.
  const cacheDirectory = path.join(MIGRATIONS_DIRECTORY, '../.cache');
  await mkdir(cacheDirectory, { recursive: true });
  const directory = await mkdtemp(path.join(cacheDirectory, 'build-'));
  await cp(MIGRATIONS_DIRECTORY, path.join(directory, 'migrations'), { recursive: true });
  await cp(PDF_TEMPLATES_DIRECTORY, path.join(directory, 'pdf-templates'), { recursive: true });
  await bundleServer(path.join(directory, 'dist'));

  const smtpListener = await startSmtpListener();
  const serverStarts: ReturnType<typeof startListeningProcess>[] = [];
  const getEnvironment = (overrides: Environment) => ({
    ...process.env,
    DATABASE_URL: undefined,
    SMTP_URL: smtpListener.url,
    MAIL_FROM: 'tallywalk@example.org',
    PUBLIC_URL: 'https://tallywalk.example.org',
    HOST: '127.0.0.1',
    PORT: '0',
    TRUST_PROXY: undefined,
    ...overrides,
  });

  return {
    directory,
    smtpListener,
    getEnvironment,

    startServer(environment: Environment) {
      const logPath = path.join(directory, `server-${serverStarts.length}.log`);
      const args = [...NODE_FLAGS, path.join(directory, 'dist/main.js')];
      const serverStart = startListeningProcess(args, getEnvironment(environment), logPath);
      serverStarts.push(serverStart);
      return serverStart;
    },

    async runAdminCommand(args: string[], environment: Environment, input = '') {
      const child = spawn(process.execPath, [path.join(directory, 'dist/cli.js'), ...args], {
        env: getEnvironment(environment),
        cwd: tmpdir(),
      });
      child.stdin.end(input);
      const [stdout, stderr, [exitCode]] = await Promise.all([
        text(child.stdout),
        text(child.stderr),
        once(child, 'exit'),
      ]);
      return { stdout, stderr, exitCode };
    },

    async remove() {
      await Promise.allSettled(serverStarts.map(async (start) => (await start).stop('SIGKILL')));
      await smtpListener.stop();
      await rm(directory, { recursive: true });
    },
  };
}
