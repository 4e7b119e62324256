import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import type { Environment } from '@kesedar/server/settings';

const FROM_SOURCE = [
  '--import',
  'tsx',
  fileURLToPath(new URL('../apps/server/src/main.ts', import.meta.url)),
];

/** The server as its own process on loopback, with every source off unless a gateway is given. */
export async function startServerProcess(environment: Environment, nodeArguments = FROM_SOURCE) {
  const child = spawn(process.execPath, nodeArguments, {
    env: { PORT: '0', SOURCES_OFF: environment.SOURCE_GATEWAY ? '' : 'all', ...environment },
  });
  const exited = once(child, 'close');
  let output = '';
  const url = await new Promise<string>((started, failed) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        const address = /running at (\S+)\n/.exec((output += chunk))?.[1];
        if (address) started(address);
      });
    }
    void exited.then(() => failed(new Error(output)));
  });
  return { url, child, exited, output: () => output };
}
