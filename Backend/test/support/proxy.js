import { once } from 'node:events';
import net from 'node:net';

const USUAL_PORTS = { 'postgres:': 5432, 'postgresql:': 5432 };

/** A loopback way to the service at `address`, which a test can cut while the service runs on. */
export async function openProxy(address) {
  const target = new URL(address);
  const callers = new Set();
  let isUp = true;
  let trap;

  const proxy = net.createServer({ noDelay: true }, (caller) => {
    if (!isUp) return void caller.destroy();
    const port = target.port || USUAL_PORTS[target.protocol];
    const service = net.connect({ host: target.hostname, port, noDelay: true });
    function hangUp() {
      callers.delete(caller.destroy());
      service.destroy();
    }
    callers.add(caller.on('error', hangUp).on('close', hangUp));
    caller.on('data', (bytes) => {
      if (!trap || !bytes.includes(trap.text)) return void service.write(bytes);
      hangUp();
      trap.onSprung();
    });
    service.on('error', hangUp).pipe(caller);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    isUp = false;
    callers.forEach((caller) => caller.destroy());
  }

  return {
    url: Object.assign(new URL(address), { host: `127.0.0.1:${proxy.address().port}` }).href,
    cut,
    /** Breaks only the connections that try to send `text`. Resolves at the first. */
    cutAt: (text) => new Promise((onSprung) => (trap = { text, onSprung })),
    mend: () => void ([isUp, trap] = [true, null]),
    close() {
      cut();
      return new Promise((resolve) => proxy.close(resolve));
    },
  };
}
