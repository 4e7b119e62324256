// The child process in which documents are read, so that a slow or broken one cannot stop the server.
import { Worker } from 'node:worker_threads';
import { DocumentRefused, wipe, type Job, type Outcome, type WorkerMessage } from './documents/job';
import { readDocument } from './documents/read-document';

// Most memory here is native or WebAssembly, which V8's own cap does not count. The watch runs on
// a thread of its own because a parser can keep this one busy.
new Worker(
  `const { workerData: cap } = process.getBuiltinModule('node:worker_threads');
   setInterval(() => process.memoryUsage.rss() > cap && process.kill(process.pid, 'SIGKILL'), 50);`,
  { eval: true, execArgv: [], workerData: Number(process.argv[2]) }
).unref();

const toRefusal = (error: unknown): Outcome =>
  error instanceof DocumentRefused
    ? { refusal: error.refusal }
    : { refusal: 'unreadable', crash: error instanceof Error ? error.name : typeof error };

const send = (message: WorkerMessage) => void process.send?.(message);

process.on('message', async (job: Job) => {
  const outcome = await readDocument(
    job,
    job.forModel ? (modelPages) => send({ modelPages }) : undefined
  ).then((reply) => ({ reply }), toRefusal);
  wipe(job);
  send(outcome);
});
// A damaged PDF can leave a rejection behind, which must not end the next document's reading.
process.on('unhandledRejection', () => {});
process.on('disconnect', () => process.exit());
process.send?.('ready');
