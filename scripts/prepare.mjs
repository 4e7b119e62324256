// npm runs this before packing and for an install from git, but also after installing a checkout's
// own packages, when there is nothing to ship and a build would only be a wait.
import { execSync } from 'node:child_process';

const shipping = ['pack', 'publish'].includes(process.env.npm_command);
const settingUpCheckout = !shipping && process.env.npm_config_local_prefix === process.cwd();

// The output goes to stderr because `npm pack` answers on stdout.
if (!settingUpCheckout) execSync('npm run build', { stdio: ['ignore', 2, 2] });
