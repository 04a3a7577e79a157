import { fork } from 'node:child_process';
import { once } from 'node:events';

const MAIN = new URL('phoneMain.js', import.meta.url);

/** Moves a signed-in phone into its own process, where it can be killed at any instruction. */
export async function moveToProcess(phone) {
  let child;
  let answer;

  const nextAnswer = () =>
    new Promise((resolve, reject) => {
      answer = ({ result, error }) => (error ? reject(new Error(error)) : resolve(result));
    });

  function start() {
    child = fork(MAIN, [phone.folder, phone.line.url]);
    child.on('message', (message) =>
      message.notice ? phone.notices.push(message.notice) : answer(message),
    );
    child.on('exit', () => answer({ error: 'The phone’s process ended.' }));
    return nextAnswer();
  }

  async function kill() {
    if (child.kill('SIGKILL')) await once(child, 'exit');
  }

  await phone.session.stop();
  await start();

  return Object.assign(phone, {
    kill,
    crash: () => kill().then(start),

    /** Calls a service, such as 'chats.send'. One call at a time. */
    call(name, ...args) {
      child.send({ name, args });
      return nextAnswer();
    },
  });
}
