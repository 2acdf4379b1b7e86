import { urlToHttpOptions } from 'node:url';
import { createTransport } from 'nodemailer';
import { isLoopback } from './network.ts';
import { asOutage, Refusal } from './refusal.ts';
import type { Settings } from './settings.ts';
import { SECOND } from './time.ts';

const SMTP_TIMEOUT = 10 * SECOND;
const BAD_MAILBOX_REPLIES = [501, 550, 553];
/** These outrank anything that the address's query asks for. */
const TLS_ONLY = { requireTLS: true, ignoreTLS: false, opportunisticTLS: false };

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export const smtpOptions = (url: string) => ({
  url,
  ...(!isLoopback(urlToHttpOptions(new URL(url)).hostname ?? '') && TLS_ONLY),
  connectionTimeout: SMTP_TIMEOUT,
  greetingTimeout: SMTP_TIMEOUT,
  socketTimeout: SMTP_TIMEOUT,
});

function explain(error: { command?: string; responseCode?: number }): never {
  const { command, responseCode = 0 } = error;
  if (command !== 'RCPT TO' || !BAD_MAILBOX_REPLIES.includes(responseCode)) asOutage(error);
  throw new Refusal('invalid_input', { message: 'We cannot send mail to that address' });
}

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  const transport = createTransport(smtpOptions(SMTP_URL));
  return {
    async send({ to, subject, text }) {
      await transport
        .sendMail({ from: MAIL_FROM, to: { name: '', address: to }, subject, text })
        .catch(explain);
    },
  };
}
