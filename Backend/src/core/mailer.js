import nodemailer from 'nodemailer';
import { isLoopback } from './settings.js';

/** Short enough that the app, which waits 15 s, hears why no code came. */
const TIMEOUT_MS = 6000;

export function createMailer({ smtpUrl, mailFrom }) {
  const url = new URL(smtpUrl);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, TIMEOUT_MS);
  }
  // A sign-in code never crosses a network in the clear.
  url.searchParams.set(isLoopback(smtpUrl) ? 'ignoreTLS' : 'requireTLS', 'true');
  const transport = nodemailer.createTransport(url.href);

  return {
    send: ({ to, subject, text }) =>
      transport.sendMail({ from: mailFrom, to: { name: '', address: to }, subject, text }),
  };
}
