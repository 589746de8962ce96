import { Hono } from 'hono';
import { html } from 'hono/html';

import type { ReceivedMail, TestSmtpServer } from './testSmtpServer';

const MAX_LISTED_MESSAGE_COUNT = 20;

function renderMessage(
  { recipient, subject, receivedAt, html: body }: ReceivedMail,
  index: number,
) {
  return html`<details ${index === 0 ? 'open' : ''}>
    <summary>${subject} <small>${recipient}, ${receivedAt.toLocaleTimeString()}</small></summary>
    <iframe sandbox title="${subject}" srcdoc="${body}"></iframe>
  </details>`;
}

function renderInbox(messages: ReceivedMail[]) {
  return html`<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width,initial-scale=1" />
      <title>Pacelight dev inbox</title>
      <style>
        body {
          max-width: 560px;
          margin: 32px auto;
          padding: 0 16px;
          background: #060709;
          color: #f4f6f8;
          font: 16px/1.5 system-ui;
        }
        a {
          color: #c8ff3d;
        }
        small {
          display: block;
          color: #8a93a3;
        }
        summary {
          padding: 12px 0;
          cursor: pointer;
        }
        iframe {
          width: 100%;
          height: 520px;
          border: 1px solid #262a33;
          border-radius: 16px;
        }
      </style>
      <h1>Dev inbox</h1>
      <p>Ask the app for a sign-in code with any address, then <a href="">reload</a>.</p>
      ${messages.slice(0, MAX_LISTED_MESSAGE_COUNT).map(renderMessage)}
    </html>`;
}

export function createInboxRouter(smtpServer: TestSmtpServer): Hono {
  const router = new Hono();
  router.get('/', (context) => context.html(renderInbox(smtpServer.messages)));
  router.get('/latest', (context) => {
    const code = smtpServer.findLatestCode(context.req.query('to')?.trim().toLowerCase() ?? '');
    if (code) return context.json({ code });
    const message = 'No message was sent to the address in the `to` parameter';
    return context.json({ error: { code: 'not_found', message } }, 404);
  });
  return router;
}
