// Tries every price source and seller once, or those named as arguments, and prints what answered.
import { marketProbes } from './market/probes';
import { sellerProbes } from './offers';
import { createClient, isNamedIn, sourceFault, type Probe } from './outbound';
import { readSettings } from './settings';

const settings = readSettings(process.env);
const request = createClient({ gateway: settings.SOURCE_GATEWAY });
const chosen = process.argv.length > 2 ? process.argv.slice(2) : ['all'];

async function check({ name, run }: Probe) {
  if (isNamedIn(settings.SOURCES_OFF, name)) return { name, result: 'off', detail: '' };
  try {
    return { name, result: 'ok', detail: await run(request) };
  } catch (error) {
    process.exitCode = 1;
    return { name, result: 'FAILED', detail: sourceFault(error) ?? String(error) };
  }
}

const probes = [...marketProbes(settings, Date.now()), ...sellerProbes].filter(({ name }) =>
  isNamedIn(chosen, name)
);
if (probes.length === 0) {
  console.error(`No source is named ${chosen.join(' or ')}.`);
  process.exit(1);
}

console.log(`Trying ${probes.length} sources. Their rate limits can make this take two minutes.\n`);
const heading = { name: 'Source', result: 'Result', detail: 'Detail' };
const rows = [heading, ...(await Promise.all(probes.map(check)))];
const nameWidth = Math.max(...rows.map(({ name }) => name.length));
for (const { name, result, detail } of rows) {
  console.log(`${name.padEnd(nameWidth)}  ${result.padEnd(heading.result.length)}  ${detail}`);
}
