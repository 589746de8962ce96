import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { MailContent } from '../src/mail/mailer';

export interface ReceivedMail extends MailContent {
  recipient: string;
  receivedAt: Date;
}

export interface TestSmtpServer {
  url: string;
  /** Newest first. */
  messages: ReceivedMail[];
  /** While true, every recipient is refused with a permanent error. */
  isRefusing: boolean;
  findLatestCode(recipient: string): string | undefined;
  close(): Promise<void>;
}

/** Listens on a free loopback port and keeps what it receives in memory. */
export async function startTestSmtpServer(
  onMessage?: (message: ReceivedMail) => void,
): Promise<TestSmtpServer> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(testServer.isRefusing ? new Error(`Recipient ${address} refused`) : undefined);
    },
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const { address } of session.envelope.rcptTo) {
          const content = { subject, text, html: html || '' };
          const message = { ...content, recipient: address, receivedAt: new Date() };
          testServer.messages.unshift(message);
          onMessage?.(message);
        }
        callback();
      }, callback);
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const testServer: TestSmtpServer = {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages: [],
    isRefusing: false,
    findLatestCode: (recipient) =>
      testServer.messages
        .find((message) => message.recipient === recipient)
        ?.text.match(/^\d+$/m)?.[0],
    close: () => new Promise((resolve) => server.close(resolve)),
  };
  return testServer;
}
