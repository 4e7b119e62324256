// Runs DIR/NAME.json through ./runners/NAME.ts, for each runner whose file DIR holds.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import { matches } from './compare';
import type { CaseRunner } from './runner';

interface Case {
  id?: string;
  expected: unknown;
  tolerance?: string;
}

interface RunnerModule {
  run: CaseRunner<Case>;
  close?: () => Promise<unknown>;
}

const casesDir = resolve(process.argv[2] ?? '.');
const names = readdirSync(new URL('runners', import.meta.url))
  .map((file) => basename(file, '.ts'))
  .filter((name) => existsSync(join(casesDir, `${name}.json`)));
if (names.length === 0) {
  console.error(`No case files in ${casesDir}. Usage: npm run cases -- DIR`);
  process.exit(2);
}

const count = { passed: 0, failed: 0 };
for (const name of names) {
  const { run, close } = (await import(`./runners/${name}.ts`)) as RunnerModule;
  const cases = JSON.parse(readFileSync(join(casesDir, `${name}.json`), 'utf8')) as Case[];
  for (const [index, given] of cases.entries()) {
    const actual = await Promise.resolve()
      .then(() => run(given, casesDir))
      .catch((error: Error) => ({ threw: error.message }));
    const passed = matches(given.expected, actual, given.tolerance ?? '0');
    count[passed ? 'passed' : 'failed'] += 1;
    if (passed) continue;
    console.log(`FAILED ${name}.json ${given.id ?? `case ${index + 1}`}`);
    console.log(
      `  expected ${JSON.stringify(given.expected)}\n  actual   ${JSON.stringify(actual)}`
    );
  }
  await close?.();
}
console.log(`${count.passed} passed, ${count.failed} failed`);
process.exitCode = count.failed > 0 ? 1 : 0;
