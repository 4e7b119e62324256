import { fork, type ChildProcess } from 'node:child_process';
import { on } from 'node:events';
import { dirname } from 'node:path';
import { MINUTE_MS } from '@kesedar/core/calendar';
import PQueue from 'p-queue';
import { DOCUMENT_WORKER } from '../paths';
import {
  DocumentRefused,
  type Job,
  type OfferToModel,
  type Outcome,
  type WorkerMessage,
} from './job';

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

  async function run(job: Job, cancelled: AbortSignal, offer?: OfferToModel): Promise<Outcome> {
    if (cancelled.aborted || closing.signal.aborted) return { refusal: 'busy' };
    const reader = takeReader();
    const end = () => stop(reader);
    const deadline = AbortSignal.timeout(limits.deadlineMs);
    const interruptions = [cancelled, closing.signal, deadline];
    for (const signal of interruptions) signal.addEventListener('abort', end);
    const messages = on(reader.child, 'message', { signal: reader.ended });
    const nextMessage = async (): Promise<WorkerMessage> => (await messages.next()).value[0];
    try {
      reader.isReady ??= Boolean(await nextMessage());
      reader.child.send(job);
      let message = await nextMessage();
      while ('modelPages' in message) {
        offer?.(message.modelPages);
        message = await nextMessage();
      }
      reader.idleTimer = setTimeout(stop, limits.keptWarmMs, reader);
      idle.push(reader);
      return message;
    } catch {
      end();
      if (closing.signal.aborted) return { refusal: 'busy' };
      const crash = deadline.aborted ? 'deadline passed' : 'process ended';
      return { refusal: 'unreadable', crash: cancelled.aborted ? undefined : crash };
    } finally {
      await messages.return?.();
      for (const signal of interruptions) signal.removeEventListener('abort', end);
    }
  }

  function assertRoom() {
    if (queue.size >= limits.waiting) throw new DocumentRefused('busy');
  }

  return {
    assertRoom,
    async read(job: Job, cancelled: AbortSignal, offer?: OfferToModel) {
      assertRoom();
      const outcome = await queue.add(() => run(job, cancelled, offer));
      if ('refusal' in outcome) throw new DocumentRefused(outcome.refusal, outcome.crash);
      return outcome.reply;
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
