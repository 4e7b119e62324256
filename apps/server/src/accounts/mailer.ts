import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

export interface Mail {
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  send(to: string, mail: Mail): Promise<unknown>;
}

const PATIENCE_MS = 10_000;

export function smtpMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer | undefined {
  if (!SMTP_URL) return undefined;
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });
  return { send: (to, mail) => transport.sendMail({ from: MAIL_FROM, to, ...mail }) };
}
