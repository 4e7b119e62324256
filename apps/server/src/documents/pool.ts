import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { dirname } from 'node:path';
import { MINUTE_MS } from '@kesedar/core/calendar';
import PQueue from 'p-queue';
import { DOCUMENT_WORKER } from '../paths';
import { DocumentRefused, type Job, type Outcome, type Result } from './job';

const LIMITS = {
  processes: 2,
  waiting: 12,
  deadlineMs: 1.5 * MINUTE_MS,
  memoryBytes: 1.25 * 1024 ** 3,
  /** Starting a process and its libraries takes far longer than reading a text PDF. */
  keptWarmMs: 2 * MINUTE_MS,
};

interface Reader {
  child: ChildProcess;
  /** Aborted when the process has ended, for whatever reason. */
  ended: AbortSignal;
  isReady?: boolean;
  idleTimer?: NodeJS.Timeout;
}

function startReader(memoryBytes: number): Reader {
  const child = fork(DOCUMENT_WORKER, [String(memoryBytes)], {
    cwd: dirname(DOCUMENT_WORKER),
    execArgv: DOCUMENT_WORKER.endsWith('.ts') ? ['--import', 'tsx'] : [],
    // It gets none of the server's secrets, and what its libraries print reaches no log.
    env: {},
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    serialization: 'advanced',
  });
  const ending = new AbortController();
  child.on('exit', () => ending.abort()).on('error', () => ending.abort());
  return { child, ended: ending.signal };
}

const stop = ({ child }: Reader) => child.kill('SIGKILL');

/** Reads one document at a time in each of a few child processes, with a short queue before them. */
export function createReaderPool(overrides: Partial<typeof LIMITS> = {}) {
  const limits = { ...LIMITS, ...overrides };
  const queue = new PQueue({ concurrency: limits.processes });
  const closing = new AbortController();
  const idle: Reader[] = [];

  function takeReader(): Reader {
    const reader = idle.pop() ?? startReader(limits.memoryBytes);
    clearTimeout(reader.idleTimer);
    return reader.ended.aborted || reader.child.killed ? takeReader() : reader;
  }

  async function run(job: Job, cancelled: AbortSignal): Promise<Outcome> {
    if (cancelled.aborted || closing.signal.aborted) return { refusal: 'busy' };
    const reader = takeReader();
    const end = () => stop(reader);
    const deadline = setTimeout(end, limits.deadlineMs);
    const interruptions = [cancelled, closing.signal];
    for (const signal of interruptions) signal.addEventListener('abort', end);
    const nextMessage = () => once(reader.child, 'message', { signal: reader.ended });
    try {
      reader.isReady ??= Boolean(await nextMessage());
      reader.child.send(job);
      const [outcome] = await nextMessage();
      reader.idleTimer = setTimeout(stop, limits.keptWarmMs, reader);
      idle.push(reader);
      return outcome as Outcome;
    } catch {
      end();
      return { refusal: closing.signal.aborted ? 'busy' : 'unreadable' };
    } finally {
      clearTimeout(deadline);
      for (const signal of interruptions) signal.removeEventListener('abort', end);
    }
  }

  function assertRoom() {
    if (queue.size >= limits.waiting) throw new DocumentRefused('busy');
  }

  return {
    assertRoom,
    async read(job: Job, cancelled: AbortSignal): Promise<Result> {
      assertRoom();
      const outcome = await queue.add(() => run(job, cancelled));
      if ('refusal' in outcome) throw new DocumentRefused(outcome.refusal);
      return outcome;
    },
    close() {
      closing.abort();
      for (const reader of idle.splice(0)) {
        clearTimeout(reader.idleTimer);
        stop(reader);
      }
    },
  };
}
