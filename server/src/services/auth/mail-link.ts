import type { LoginCodeReply, LoginCodeRequest } from '@pora/core/model/api';
import type { Mail, MailError } from '../../clients/mailer';
import type { Deps } from '../deps';
import { z } from 'zod';
import { Refusal } from '../../lib/errors';
import { escapeHtml } from '../../lib/html';
import { issueLoginCode } from './login-codes';

type MailRequest = LoginCodeRequest & { email: string };

const addressSchema = z.string().trim().max(254).pipe(z.email());

export function checkedAddress(typed: string): string {
  const { data: address } = addressSchema.safeParse(typed);
  if (!address)
    throw new Refusal(400, 'invalid_email', 'email: Not an email address');
  return address;
}

function compose({ translator }: Deps, { email, language, device = 'unknown' }: MailRequest, link: string): Mail {
  const t = translator(language);
  const { subject, intro, button, fallback, warning } = t('signIn.mail', { returnObjects: true, device: t(`signIn.device.${device}`) });
  const href = escapeHtml(link);
  return {
    to: email,
    subject,
    text: [intro, link, warning].join('\n\n'),
    html: `<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"><title>${subject}</title></head>
<body style="margin:0;padding:24px 12px;background:#f4f4f7;color:#16161a;font:16px/1.5 system-ui,Arial,sans-serif">
<div style="max-width:440px;margin:0 auto;padding:28px;border-radius:16px;background:#ffffff">
<h1 style="margin:0;font-size:24px">${subject}</h1>
<p>${intro}</p>
<p><a href="${href}" target="_blank" style="display:inline-block;padding:13px 28px;border-radius:26px;background:#7352f2;color:#ffffff;font-weight:600;text-decoration:none">${button}</a></p>
<p style="color:#5c5c66;font-size:14px">${fallback}<br><span style="word-break:break-all">${href}</span></p>
<p style="margin-bottom:0;color:#5c5c66;font-size:14px">${warning}</p>
</div>
</body>
</html>`,
  };
}

/** Issues a login code and mails its link. The address is kept nowhere. */
export async function mailLoginCode(deps: Deps, request: MailRequest): Promise<LoginCodeReply> {
  if (!deps.mailer)
    throw new Refusal(503, 'mail_unavailable', 'This server is not set up to send mail');
  const login = await issueLoginCode(deps, request);
  await deps.mailer.send(compose(deps, request, login.botUrl)).catch((err: MailError) => {
    if (err.badRecipient)
      throw new Refusal(400, 'invalid_email', 'email: There is no such mailbox');
    deps.log.warn({ err }, 'A mail was not sent');
    throw new Refusal(502, 'mail_failed', 'The mail could not be sent; sign in through Telegram or try again later');
  });
  return login;
}
