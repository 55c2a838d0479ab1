import { createTransport } from 'nodemailer';
import type { Settings } from './settings';

export interface Mailer {
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
}

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer | undefined {
  if (!SMTP_URL) return undefined;
  const transport = createTransport(SMTP_URL);
  return {
    async send({ to, subject, text }) {
      // As an object, the recipient is never parsed as a list.
      await transport.sendMail({ from: MAIL_FROM, to: { name: '', address: to }, subject, text });
    },
  };
}
