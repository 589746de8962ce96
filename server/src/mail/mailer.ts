import { createTransport } from 'nodemailer';

/** Per SMTP step. Below the app's 10 s timeout, so the app receives `mail_unavailable`. */
const SMTP_TIMEOUT_MS = 8000;

export interface MailContent {
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendMail(recipient: string, content: MailContent): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, sender: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(recipient, content) {
      await transport.sendMail({ ...content, from: sender, to: recipient });
    },
  };
}
