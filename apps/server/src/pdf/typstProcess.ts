import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { constants, getPriority, setPriority } from 'node:os';
import { PDF_TEMPLATES_DIRECTORY } from '../paths';
import { resolveFontPaths } from './pdfFonts';

/** Ends the process, so that no document holds its queue for longer. */
const COMPILE_TIMEOUT_MS = 120_000;

export interface TypstTask {
  templateName: string;
  /** All text reaches the template as data, so none is read as markup. */
  inputJson: string;
  /** The files that the template can open, by name. */
  files: Record<string, Buffer>;
}

export type TypstReply = { pdf: Buffer } | { errorMessage: string };

function forkWorker(): ChildProcess {
  const worker = fork(
    new URL('./typstWorker.js', import.meta.url),
    [PDF_TEMPLATES_DIRECTORY, ...resolveFontPaths()],
    { execArgv: [], serialization: 'advanced' },
  );
  // Uploads get the processor first.
  const priority = Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL);
  if (worker.pid) setPriority(worker.pid, priority);
  return worker;
}

/**
 * Runs Typst, one task at a time, in a child process that starts on demand. Unlike a thread, a
 * process can be ended during native code, and then frees all its memory.
 */
export function createTypstProcess(idleTimeoutMs: number) {
  let worker: ChildProcess | undefined;
  let idleTimer: NodeJS.Timeout | undefined;

  function endProcess(): void {
    clearTimeout(idleTimer);
    worker?.kill('SIGKILL');
    worker = undefined;
  }

  async function compilePdf(task: TypstTask): Promise<Buffer> {
    clearTimeout(idleTimer);
    const taskWorker = (worker = worker?.connected ? worker : forkWorker());
    const exit = new AbortController();
    const handleExit = () => exit.abort(new Error('The Typst process ended or timed out'));
    const compileTimer = setTimeout(endProcess, COMPILE_TIMEOUT_MS);
    try {
      taskWorker.on('exit', handleExit).send(task);
      const [reply] = (await once(taskWorker, 'message', { signal: exit.signal })) as [TypstReply];
      if ('pdf' in reply) return reply.pdf;
      throw new Error(`${task.templateName}.typ failed to compile: ${reply.errorMessage}`);
    } finally {
      taskWorker.off('exit', handleExit);
      clearTimeout(compileTimer);
      idleTimer = setTimeout(endProcess, idleTimeoutMs).unref();
    }
  }

  return { compilePdf, endProcess };
}
