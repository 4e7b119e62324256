// Gives the AI model three made-up statements and prints whether it read each.
import { probeModel } from './documents/model/probes';
import { readSettings } from './settings';

const settings = readSettings(process.env);
if (!settings.AI_BASE_URL) {
  console.error('Set AI_BASE_URL and AI_MODEL first.');
  process.exit(1);
}

console.log(`Trying ${settings.AI_MODEL}. Each of three documents may take a minute.\n`);
for await (const { name, failure } of probeModel(settings)) {
  if (failure) process.exitCode = 1;
  console.log(`${name.padEnd(10)}  ${failure ? `FAILED  ${failure}` : 'ok'}`);
}
