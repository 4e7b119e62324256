import { escape } from 'es-toolkit';

export interface Message {
  to: string;
  subject: string;
  text: string;
  code: string;
  at: Date;
}

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
  body { max-width: 30rem; margin: 2.5rem auto; padding: 0 1.5rem }
  h1, p { margin: 0 }
  p, small { color: light-dark(#666669, #a5a6a9) }
  article { display: flex; align-items: center; justify-content: space-between; gap: 1rem;
    margin-top: 1rem; padding: 1rem 1.25rem; border-radius: 12px; overflow-wrap: anywhere;
    background: light-dark(#f5f6f8, #202224) }
  article:first-of-type:has(code) { background: light-dark(#e9f3d2, #26330b) }
  code { flex: none; font-size: 1.75rem; font-weight: 600; letter-spacing: .1em; user-select: all }`;

const card = ({ to, subject, code, at }: Message) => `
  <article>
    <div><b>${escape(to)}</b><br><small>${escape(subject)} · ${at.toLocaleTimeString('tr')}</small></div>
    <code>${code}</code>
  </article>`;

export const inboxPage = (messages: Message[]) => `<!doctype html>
<html lang="en">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta http-equiv="refresh" content="4">
  <title>Kesedar demo inbox</title>
  <style>${STYLE}</style>
  <h1>Demo inbox</h1>
  <p>Sign-in codes for any address arrive here. No mail leaves this computer.</p>
  ${messages.slice(0, 20).map(card).join('') || '<article>Nothing yet. In the app, open Settings and choose Sign in.</article>'}
</html>`;
