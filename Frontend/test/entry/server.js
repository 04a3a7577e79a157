import { fork } from 'node:child_process';
import { once } from 'node:events';
import { phone } from '../support/phone.js';

const HOST = 'alcove.test';

/** The real server at an https address, with one member, Jonas. `call` names one of its calls. */
export async function startServer() {
  const child = fork(require.resolve('./serverProcess.js'));
  const exited = once(child, 'exit').then(() => [{ failure: 'The server has stopped.' }]);

  async function reply() {
    const [{ value, failure }] = await Promise.race([once(child, 'message'), exited]);
    if (failure) throw new Error(failure);
    return value;
  }

  phone.hosts.set(HOST, await reply());

  return {
    url: `https://${HOST}`,
    call(name, argument) {
      child.send({ name, argument });
      return reply();
    },
    close() {
      if (child.connected) child.disconnect();
      return exited;
    },
  };
}
