import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { callbackify } from 'node:util';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';

export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
}

export interface MailCatcher {
  url: string;
  caught: CaughtMail[];
}

/** An SMTP server on loopback that prints what it receives and delivers nothing. It ends with the process. */
export async function startMailCatcher(): Promise<MailCatcher> {
  const caught: CaughtMail[] = [];

  async function receive(message: SMTPServerDataStream, { envelope }: SMTPServerSession): Promise<void> {
    const { subject = '', text = '' } = await PostalMime.parse(await buffer(message));
    for (const { address } of envelope.rcptTo) {
      caught.push({ to: address, subject, text });
      console.log(`\nMail to ${address}: ${subject}\n${text.trim().replace(/^/gm, '  ')}\n`);
    }
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: callbackify(receive),
  });
  smtp.on('error', (error) => console.error(`The mail catcher dropped a connection: ${error.message}`));
  const listener = smtp.listen(0, '127.0.0.1').unref();
  await once(listener, 'listening');
  return { url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`, caught };
}
