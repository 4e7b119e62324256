import type { FastifyBaseLogger } from 'fastify';
import type { ServerContext } from '../context';
import { createClient, type SourceRequest } from './client';
import { createSourceStates, describeHealth } from './health';
import { sourceFault } from './source-error';

/** A name is a provider, or one of its feeds as `provider/feed`. */
export const providerOf = (name: string) => name.replace(/\/.*/, '');

/** What `npm run sources:check` tries. It resolves to a few words on what was read. */
export interface Probe {
  name: string;
  run(request: SourceRequest): Promise<string>;
}

/** An entry names a feed and everything under it. */
export const isNamedIn = (list: string[], name: string) =>
  list.some((entry) => entry === 'all' || `${name}/`.startsWith(`${entry}/`));

/** Sources that have been removed. Asking to leave one alone asks for what is so already. */
const RETIRED = ['tradingview'];

export const isSwitchedOn = (off: string[], name: string) => !isNamedIn(off, name);

/** The one way out to other hosts: it obeys SOURCES_OFF and keeps each source's health. */
export function createSources({ settings, db, now }: ServerContext, log: FastifyBaseLogger) {
  const stopping = new AbortController();
  const request = createClient({ gateway: settings.SOURCE_GATEWAY, now, signal: stopping.signal });
  const states = createSourceStates(db);
  const names = new Set<string>();
  const isOn = (name: string) => isSwitchedOn(settings.SOURCES_OFF, name);

  /** Resolves to undefined when the source is off or fails. */
  async function attempt<Result>(
    name: string,
    task: (request: SourceRequest) => Promise<Result>,
    problemOf?: (result: Result) => string | undefined
  ) {
    if (!isOn(name)) return undefined;
    const at = now();
    try {
      const result = await task(request);
      await states.record({ name, at, failed: false, problem: problemOf?.(result) });
      return result;
    } catch (error) {
      if (stopping.signal.aborted) return undefined;
      const fault = sourceFault(error);
      if (!fault) log.error({ err: error, source: name }, 'Reading a source failed');
      await states.record({ name, at, failed: true, problem: fault ?? 'Internal error' });
    }
  }

  return {
    isOn,
    attempt,
    states,
    /** Lists a source in /health and lets SOURCES_OFF name it. */
    declare: (name: string) => void names.add(name),
    /** An attempt on a user's behalf, whose requests take turns with polling. */
    onDemand: <Result>(name: string, task: (request: SourceRequest) => Promise<Result>) =>
      attempt(name, () => task((url, options) => request(url, { ...options, onDemand: true }))),
    /** A misspelt name would leave on a source that the operator meant to leave alone. */
    checkSwitches() {
      const known = [...names, ...RETIRED];
      const unknown = settings.SOURCES_OFF.find(
        (entry) => !known.some((name) => isNamedIn([entry], name))
      );
      if (unknown) throw new Error(`Bad setting. SOURCES_OFF: No source is named ${unknown}`);
    },
    async health() {
      await states.catchUp();
      return [...names].map((name) => describeHealth(name, isOn(name), states.of(name)));
    },
    stop: () => stopping.abort(),
  };
}

export type Sources = ReturnType<typeof createSources>;
