import { createTransport } from 'nodemailer';
import { isLoopback } from '../loopback';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: string;
  messageId?: string;
  /** A prepared value is sent as it is, on one line. */
  headers?: Record<string, string | { prepared: true; value: string }>;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

const TIMEOUT_MS = 20_000;

/** Mail that leaves this machine must use TLS: `smtps://`, or `smtp://` with STARTTLS. */
export function smtpOptionsOf(url: string) {
  const local = isLoopback(new URL(url).hostname);
  return {
    url,
    requireTLS: !local,
    ignoreTLS: local,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  };
}

export function smtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const transport = createTransport(smtpOptionsOf(url));
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
