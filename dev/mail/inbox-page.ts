import { escapeHtml } from '../../server/src/lib/html';

export type ReceivedMail = { to: string[]; subject: string; text: string; html: string; receivedAt: Date };

function letter({ to, subject, html, receivedAt }: ReceivedMail): string {
  return `<article>
  <h2>${escapeHtml(subject)}</h2>
  <p>To ${escapeHtml(to.join(', '))} · ${receivedAt.toLocaleTimeString()}</p>
  <iframe title="${escapeHtml(subject)}" sandbox="allow-popups allow-popups-to-escape-sandbox" srcdoc="${escapeHtml(html)}"></iframe>
</article>`;
}

export function inboxPage(inbox: ReceivedMail[]): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>Inbox · mail stand-in</title>
<style>
  body { margin: 0 auto; max-width: 620px; padding: 24px 16px; font: 15px/1.4 system-ui, sans-serif; color: #f2f5f8; background: #0e1621; }
  h1, h2, p { margin: 0; }
  h2 { font-size: 16px; }
  p { color: #93a6b8; }
  main:empty::before { content: "No mail yet. On Pora’s Welcome screen, press “Telegram is on another device”."; display: block; margin-top: 30vh; text-align: center; color: #93a6b8; }
  article { margin-top: 16px; padding: 14px; border-radius: 16px; background: #17212b; }
  iframe { display: block; width: 100%; height: 500px; margin-top: 12px; border: 0; border-radius: 10px; background: #fff; }
</style>
<h1>Inbox</h1>
<p>Mail stand-in. Whatever Pora sends stops here.</p>
<main>${inbox.toReversed().map(letter).join('')}</main>
<script>
  setInterval(async () => await (await fetch('/count')).json() === ${inbox.length} || location.reload(), 1000);
</script>
</html>`;
}
