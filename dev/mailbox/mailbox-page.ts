import escape from 'escape-html';

import type { Mail } from './mailbox';

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.45 system-ui, sans-serif }
  body { max-width: 44rem; margin: 0 auto; padding: 1rem; background: light-dark(#f2f2f6, #000) }
  details { margin-block: .75rem; border-radius: 8px; background: light-dark(#fff, #1c1c1e) }
  summary, details p { margin: 0; padding: .75rem 1rem; overflow-wrap: anywhere }
  summary { cursor: pointer }
  small { display: block; color: light-dark(#62666d, #a1a1a8) }
  a { color: light-dark(#0b6470, #5cc8d4) }
  iframe { display: block; width: 100%; height: 32rem; border: 0; background: #fff }`;

function showMail(mail: Mail, position: number): string {
  const body = mail.html || `<pre>${escape(mail.text)}</pre>`;
  const link = escape(mail.link);
  return `
    <details ${position === 0 ? 'open' : ''}>
      <summary>
        <strong>${escape(mail.subject)}</strong>
        <small>To ${escape(mail.to.join(', '))} at ${mail.receivedAt.toLocaleTimeString()}</small>
      </summary>
      <iframe title="${escape(mail.subject)}" sandbox="allow-popups allow-popups-to-escape-sandbox"
        srcdoc="${escape(`<base target="_blank">${body}`)}"></iframe>
      ${link && `<p><a href="${link}">${link}</a></p>`}
    </details>`;
}

/** A page of the mails, newest first. */
export function mailboxPage(mails: readonly Mail[]): string {
  return `<!doctype html>
    <html lang="en">
      <meta charset="utf-8">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <link rel="icon" href="data:,">
      <title>Mailbox · Stowshot</title>
      <style>${STYLE}</style>
      <main>
        <h1>Mailbox</h1>
        <p>Every mail that this server sends ends here, until it stops. <a href="">Refresh</a></p>
        ${mails.toReversed().map(showMail).join('') || '<p>No mail yet. Sign up, reset a password or invite someone.</p>'}
      </main>
    </html>`;
}
