import type { NodemailerError } from 'nodemailer';
import { isSecureAddress } from '@pora/core/text/address';
import { createTransport } from 'nodemailer';

export type Mail = { to: string; subject: string; text: string; html: string };
export type Mailer = { send: (mail: Mail) => Promise<void> };

/** Below the 15 s that the app waits. */
const TIMEOUT_MS = 12_000;

/** Holds codes alone, since an SMTP server's own words often repeat the recipient. */
export class MailError extends Error {
  readonly badRecipient: boolean;

  constructor({ code, command, response = '', responseCode }: NodemailerError) {
    super([code, command, responseCode].filter(Boolean).join(' '));
    this.badRecipient = /^5\d\d[ -]5\.1\.[1-3] /.test(response);
  }
}

export function connectMailer(url: string, from: string | undefined): Mailer {
  const onLoopback = isSecureAddress(`http://${new URL(url).host}`);
  const transport = createTransport({ url, requireTLS: !onLoopback, ignoreTLS: onLoopback });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from, signal: AbortSignal.timeout(TIMEOUT_MS) }).catch((error: NodemailerError) => {
        throw new MailError(error);
      });
    },
  };
}
