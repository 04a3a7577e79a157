import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { createConnection } from '../../Frontend/src/services/connection.js';

test('the socket of a server that lives under a path is called under that path', async (t) => {
  const proxy = createServer().listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  const lifetime = new AbortController();
  t.after(() => (lifetime.abort(), proxy.close()));

  const unchanging = { subscribe: () => () => {} };
  createConnection({
    apiUrl: `http://127.0.0.1:${proxy.address().port}/alcove`,
    signal: lifetime.signal,
    changes: new EventEmitter(),
    devices: { lifecycle: unchanging, network: unchanging },
  }).start();

  const [request, socket] = await once(proxy, 'upgrade');
  socket.destroy();
  assert.match(request.url, /^\/alcove\/socket\.io\/\?/);
});
