import { once } from 'node:events';
import net from 'node:net';

/**
 * A loopback relay to a server that can break in the middle of a body.
 * `cutAt(direction, marks, onCut)` breaks a connection each time the bytes that have since gone
 * 'up' or 'down' pass one of the marks, once `onCut` has resolved.
 */
export async function openPoorLink(serverUrl) {
  const connections = new Set();
  const plans = { up: { carried: 0, marks: [] }, down: { carried: 0, marks: [] } };

  function relay(direction, source, target) {
    connections.add(source);
    const hangUp = () => [source, target].forEach((socket) => socket.destroy());
    source.on('error', hangUp).on('close', () => {
      connections.delete(source);
      target.end();
    });
    source.on('data', async (chunk) => {
      const plan = plans[direction];
      plan.carried += chunk.length;
      source.pause();
      if (!(plan.carried >= plan.marks[0])) return target.write(chunk, () => source.resume());
      plan.marks.shift();
      await plan.onCut?.();
      return hangUp();
    });
  }

  const relayServer = net.createServer({ noDelay: true }, (phone) => {
    const { hostname: host, port } = new URL(link.serverUrl);
    const server = net.connect({ host, port, noDelay: true });
    relay('up', phone, server);
    relay('down', server, phone);
  });
  await once(relayServer.listen(0, '127.0.0.1'), 'listening');

  const link = {
    serverUrl,
    url: `http://127.0.0.1:${relayServer.address().port}`,

    cutAt(direction, marks, onCut) {
      plans[direction] = { carried: 0, marks: [...marks], onCut };
    },

    /** The connection that passes `mark` goes silent for good. Resolves when it does. */
    stallAt: (direction, mark) =>
      new Promise((stalled) => link.cutAt(direction, [mark], () => new Promise(() => stalled()))),

    close() {
      connections.forEach((socket) => socket.destroy());
      relayServer.close();
    },
  };
  return link;
}
