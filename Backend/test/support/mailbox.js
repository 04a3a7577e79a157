import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export const codeIn = (message) => message?.text.match(/\d{6}/)?.[0];

/** A real SMTP server on a free port. A mail is in `messages` before its sender hears "OK". */
export async function startMailbox(onMail) {
  const messages = [];
  let isAccepting = true;
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) =>
      done(isAccepting ? null : Object.assign(new Error('Closed'), { responseCode: 421 })),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject, text }) => {
        messages.push({ to: envelope.rcptTo[0].address, subject, text });
        onMail?.(messages.at(-1));
        done();
      }, done);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    messages,
    codeFor: (email) => codeIn(messages.findLast(({ to }) => to === email)),
    setAccepting: (value) => void (isAccepting = value),
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
