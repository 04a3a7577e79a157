import { once } from 'node:events';
import { createServer } from 'node:http';

const CORS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': 'PUT',
  'Access-Control-Allow-Headers': 'Authorization, Content-Type',
};

function answer({ method, url, headers }, body, response) {
  if (method === 'OPTIONS') return response.writeHead(204, CORS).end();
  if (url === '/endless') return response.writeHead(200, CORS).write(Buffer.alloc(2048, 7));
  if (url === '/silent') return undefined;
  const sum = body.reduce((total, byte) => total + byte, 0);
  const seen = [headers.authorization, headers['content-type'], headers['content-length'], sum];
  return response.writeHead(url === '/refuse' ? 409 : 200, CORS).end(seen.join(' '));
}

/** The other end of the transport cases. It answers an upload with what it received. */
export async function startContractServer() {
  const server = createServer((request, response) => {
    const chunks = [];
    request.on('data', (chunk) => chunks.push(chunk));
    request.on('end', () => answer(request, Buffer.concat(chunks), response));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}
