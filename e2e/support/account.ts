import { randomUUID } from 'node:crypto';
import { field, tap } from './actions';

/** An address gets only a few codes an hour, so each test takes its own. */
export const newEmail = (name = 'deniz') => `${name}+${randomUUID().slice(0, 6)}@example.test`;

export async function askForCode(page, email) {
  await field(page, /^E-(mail|posta)$/).fill(email);
  await tap(page, /^(Send code|Kod gönder)$/);
}

export const enterCode = (page, code) => field(page, /^(Six-digit|6 haneli)/).fill(code);

/** From Settings and back to it, reading the code from the inbox as a person would. */
export async function signInAs(page, stack, email) {
  await tap(page, /^(Sign in|Giriş yap)$/);
  await askForCode(page, email);
  await enterCode(page, await stack.inbox.latestCode(email));
  await page.waitForURL(/settings|records/);
}
