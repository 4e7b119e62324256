// npm runs this before packing and for an install from git, but also after installing a checkout's
// own packages, when there is nothing to ship and a build would only be a wait.
import { execSync } from 'node:child_process';

const { npm_command: command, npm_config_local_prefix: project } = process.env;
const settingUpCheckout = project === process.cwd() && command !== 'pack' && command !== 'publish';

// The output goes to stderr because `npm pack` answers on stdout.
if (!settingUpCheckout) execSync('npm run build', { stdio: ['ignore', 2, 2] });
