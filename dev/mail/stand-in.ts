import type { FastifyInstance } from 'fastify';
import type { AddressInfo } from 'node:net';
import type { ReceivedMail } from './inbox-page';
import { once } from 'node:events';
import Fastify from 'fastify';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { inboxPage } from './inbox-page';

/** Takes mail over SMTP on loopback, delivers none of it, and serves a page that shows it. */
export class MailStandIn {
  readonly inbox: ReceivedMail[] = [];
  /** While set, the answer to every recipient, such as `550 5.1.1 No such mailbox`. */
  refusal: string | undefined;
  /** The address of the page. */
  url = '';
  /** The settings that make a server send its mail here. */
  env = { SMTP_URL: '', MAIL_FROM: 'Pora <pora@example.com>' };
  private readonly http: FastifyInstance = Fastify({ forceCloseConnections: true });
  private readonly smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, answer) =>
      answer(this.refusal ? Object.assign(new Error(this.refusal.slice(4)), { responseCode: Number.parseInt(this.refusal) }) : undefined),
    onData: (stream, { envelope }, answer) => void simpleParser(stream).then(({ subject = '', text = '', html }) => {
      this.inbox.push({ to: envelope.rcptTo.map(({ address }) => address), subject, text, html: html || '', receivedAt: new Date() });
      answer();
    }, answer),
  });

  /** `port` is the page's; SMTP takes any free one. */
  async listen(port = 0): Promise<this> {
    // A sender that hangs up is no reason to stop.
    this.smtp.on('error', () => {});
    const listener = this.smtp.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    this.env.SMTP_URL = `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
    this.http.get('/', (_, reply) => reply.type('text/html').send(inboxPage(this.inbox)));
    this.http.get('/count', () => this.inbox.length);
    this.url = await this.http.listen({ host: '127.0.0.1', port });
    return this;
  }

  async close(): Promise<void> {
    await Promise.all([new Promise<void>(resolve => this.smtp.close(resolve)), this.http.close()]);
  }
}
