export const transportCases = [
  {
    name: 'an upload sends its headers and exactly its bytes, and reports progress',
    run: async ({ transport }, url) => {
      let sent;
      const reply = await transport.put({
        url: `${url}/accept`,
        headers: { Authorization: 'token', 'Content-Type': 'application/octet-stream' },
        bytes: new Uint8Array(300_010).fill(2).subarray(10),
        onProgress: (bytes) => (sent = bytes),
      });
      return { ...reply, sent };
    },
    expected: { status: 200, body: 'token application/octet-stream 300000 600000', sent: 300_000 },
  },
  {
    name: 'a refused upload resolves with its status, and a cancelled one rejects',
    run: async ({ transport }, url) => {
      const controller = new AbortController();
      const put = (path) =>
        transport
          .put({ url: url + path, headers: {}, bytes: Uint8Array.of(1), signal: controller.signal })
          .then(
            ({ status }) => status,
            ({ name }) => name,
          );
      const refused = await put('/refuse');
      setTimeout(() => controller.abort(), 20);
      return { refused, during: await put('/silent'), before: await put('/accept') };
    },
    expected: { refused: 409, during: 'AbortError', before: 'AbortError' },
  },
  {
    name: 'a download can be read before it ends, and cancelled',
    run: async ({ transport }, url) => {
      const controller = new AbortController();
      const { status, body } = await transport.fetch(`${url}/endless`, {
        signal: controller.signal,
      });
      const reader = body.getReader();
      const { value } = await reader.read();
      controller.abort();
      return { status, first: value[0], end: await reader.closed.catch(({ name }) => name) };
    },
    expected: { status: 200, first: 7, end: 'AbortError' },
  },
  {
    name: 'network and lifecycle give their value after subscribing, but not once unsubscribed',
    run: async ({ network, lifecycle }) => {
      const heard = [];
      for (const device of [network, lifecycle]) {
        device.subscribe(() => heard.push('too late'))();
        await new Promise((resolve) => {
          const unsubscribe = device.subscribe((value) => {
            heard.push(value);
            resolve(unsubscribe());
          });
        });
      }
      return heard;
    },
    expected: [true, true],
  },
];
