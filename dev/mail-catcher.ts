import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail {
  to: string[];
  subject: string;
  text: string;
  html: string;
  /** As they were sent, by their names in lower case. */
  headers: Record<string, string>;
  links: string[];
}

interface Options {
  /** A free one by default. */
  port?: number;
  onMail?: (mail: CaughtMail) => void;
}

/** An SMTP server on loopback that keeps every message and delivers none. */
export async function startMailCatcher({ port = 0, onMail }: Options = {}) {
  const messages: CaughtMail[] = [];
  const taken = new Set<CaughtMail>();
  const arrivals = new EventEmitter();

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 500,
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then(({ subject = '', text = '', html, headerLines }) => {
        const headers = Object.fromEntries(
          headerLines.map(({ key, line }) => [key, line.slice(key.length + 1).trim()]),
        );
        const mail = {
          to,
          subject,
          text,
          html: html || '',
          headers,
          links: text.match(/https?:\/\/\S+/g) ?? [],
        };
        messages.push(mail);
        onMail?.(mail);
        arrivals.emit('mail');
        done();
      }, done);
    },
  });
  // A sender that hangs up is no reason to stop. A failure to listen still rejects below.
  smtp.on('error', () => undefined);
  const listener = smtp.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    /** The oldest message to this address that no earlier call returned. It waits for one. */
    async nextTo(address: string): Promise<CaughtMail> {
      for (;;) {
        const mail = messages.find((each) => each.to.includes(address) && !taken.has(each));
        if (mail) {
          taken.add(mail);
          return mail;
        }
        await once(arrivals, 'mail');
      }
    },
    close: () => new Promise<void>((resolve) => smtp.close(() => resolve())),
  };
}
