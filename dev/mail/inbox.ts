import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo, Server } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { inboxPage, type Message } from './page';

export type MailInbox = Awaited<ReturnType<typeof startMailInbox>>;

const WAIT_MS = 20_000;

async function listenOnLoopback(server: Server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** A real SMTP server on loopback that delivers nothing, and a page that shows what it was sent. */
export async function startMailInbox() {
  const messages: Message[] = [];
  const read = new Set<Message>();
  const arrivals = new EventTarget();

  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const code = /\b\d{6}\b/.exec(text)?.[0] ?? '';
        for (const { address } of envelope.rcptTo) {
          messages.unshift({ to: address, subject, text, code, at: new Date() });
        }
        arrivals.dispatchEvent(new Event('mail'));
        done();
      }, done);
    },
  });
  // A sender that is killed mid-conversation must not take the inbox with it.
  smtp.on('error', () => {});
  const web = createServer((_request, response) => {
    response.setHeader('content-type', 'text/html; charset=utf-8').end(inboxPage(messages));
  });

  return {
    smtpUrl: `smtp://${await listenOnLoopback(smtp.server)}`,
    url: `http://${await listenOnLoopback(web)}`,
    /** Newest first. */
    messages,
    /** The code in the newest mail to an address. Waits for another if that one was read before. */
    async latestCode(email: string) {
      const signal = AbortSignal.timeout(WAIT_MS);
      for (;;) {
        const message = messages.find(({ to }) => to === email.toLowerCase());
        if (message && !read.has(message)) {
          read.add(message);
          return message.code;
        }
        await once(arrivals, 'mail', { signal });
      }
    },
    async close() {
      web.close().closeAllConnections();
      await new Promise<void>((resolve) => smtp.close(resolve));
    },
  };
}
