export const cryptoCases = [
  {
    name: 'ids are fresh lower-case UUIDs, and keys are 32 fresh bytes',
    run: async ({ crypto }) => ({
      uuid: /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/.test(crypto.uuid()),
      key: /^[A-Za-z0-9+/]{43}=$/.test(await crypto.newKey()),
      distinct: new Set([
        crypto.uuid(),
        crypto.uuid(),
        await crypto.newKey(),
        await crypto.newKey(),
      ]).size,
    }),
    expected: { uuid: true, key: true, distinct: 4 },
  },
  {
    name: 'a published AES-256-GCM vector opens as IV, ciphertext and tag',
    run: async ({ crypto }) => {
      const hex = `${'00'.repeat(12)}cea7403d4d606b6e074ec5d3baf39d18d0d1c8a799996bf0265b98b5d48ab919`;
      const sealed = Uint8Array.from(hex.match(/../g), (pair) => parseInt(pair, 16));
      const key = await crypto.importKey(`${'A'.repeat(43)}=`);
      return [...(await crypto.open(key, sealed, new Uint8Array(0)))];
    },
    expected: Array(16).fill(0),
  },
  {
    name: 'views and empty input are sealed with 28 more bytes, and open again',
    run: async ({ crypto }) => {
      const key = await crypto.importKey(await crypto.newKey());
      const label = Uint8Array.of(1);
      const roundTrip = async (bytes) => {
        const sealed = await crypto.seal(key, bytes, label);
        const inLargerBuffer = Uint8Array.of(0, ...sealed, 0).subarray(1, -1);
        return [sealed.length, ...(await crypto.open(key, inLargerBuffer, label))];
      };
      return Promise.all(
        [Uint8Array.of(1, 2, 3, 4).subarray(1, 3), new Uint8Array(0)].map(roundTrip),
      );
    },
    expected: [[30, 2, 3], [28]],
  },
  {
    name: 'another key, another label, a changed byte or a cut does not open',
    run: async ({ crypto }) => {
      const key = await crypto.importKey(await crypto.newKey());
      const otherKey = await crypto.importKey(await crypto.newKey());
      const label = Uint8Array.of(1);
      const sealed = await crypto.seal(key, Uint8Array.of(5), label);
      const changed = sealed.map((byte, at) => (at === 12 ? byte ^ 1 : byte));
      const outcomes = await Promise.allSettled([
        crypto.open(otherKey, sealed, label),
        crypto.open(key, sealed, Uint8Array.of(2)),
        crypto.open(key, changed, label),
        crypto.open(key, sealed.subarray(0, 20), label),
      ]);
      return outcomes.map(({ status }) => status);
    },
    expected: Array(4).fill('rejected'),
  },
];
