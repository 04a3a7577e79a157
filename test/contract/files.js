export const fileCases = [
  {
    name: 'a write makes its folders, lands at its offset and never truncates',
    run: async ({ files }) => {
      await files.write('write/deep/file', Uint8Array.of(1, 2, 3, 4));
      await files.write('write/deep/file', Uint8Array.of(9));
      await files.write('write/deep/file', Uint8Array.of(7), 6);
      return [...(await files.read('write/deep/file', 0, 7))];
    },
    expected: [9, 2, 3, 4, 0, 0, 7],
  },
  {
    name: 'a write takes only the view it is given, and leaves it usable',
    run: async ({ files }) => {
      const view = Uint8Array.of(1, 2, 3, 4).subarray(1, 3);
      await files.write('view', view);
      return { stored: [...(await files.read('view', 0, 9))], view: [...view] };
    },
    expected: { stored: [2, 3], view: [2, 3] },
  },
  {
    name: 'writes to one file at the same time all land',
    run: async ({ files }) => {
      await Promise.all([3, 1, 0, 2].map((at) => files.write('many/file', Uint8Array.of(at), at)));
      return [...(await files.read('many/file', 0, 4))];
    },
    expected: [0, 1, 2, 3],
  },
  {
    name: 'a read stops at the end of the file, and a missing file is refused',
    run: async ({ files }) => {
      await files.write('short', Uint8Array.of(1, 2, 3));
      return {
        across: [...(await files.read('short', 2, 10))],
        beyond: [...(await files.read('short', 5, 10))],
        missing: await files.read('absent', 0, 1).catch(() => 'refused'),
      };
    },
    expected: { across: [3], beyond: [], missing: 'refused' },
  },
  {
    name: 'only a file has a size, and only a folder has names',
    run: async ({ files }) => {
      await files.write('tree/empty file', new Uint8Array(0));
      await files.write('tree/branch/leaf', Uint8Array.of(1));
      const paths = ['tree/empty file', 'tree/branch/leaf', 'tree/branch', 'absent/file'];
      return {
        sizes: await Promise.all(paths.map((path) => files.size(path))),
        names: [...(await files.list('tree'))].sort(),
        missing: await files.list('absent'),
      };
    },
    expected: { sizes: [0, 1, null, null], names: ['branch', 'empty file'], missing: [] },
  },
  {
    name: 'a move replaces its target, unless its source is missing',
    run: async ({ files }) => {
      await files.write('move/old', Uint8Array.of(1, 1, 1));
      await files.write('move/new', Uint8Array.of(2));
      await files.move('move/old', 'moved/file');
      await files.move('move/new', 'moved/file');
      return {
        again: await files.move('move/new', 'moved/file').catch(() => 'refused'),
        left: await files.list('move'),
        target: [...(await files.read('moved/file', 0, 9))],
      };
    },
    expected: { again: 'refused', left: [], target: [2] },
  },
  {
    name: 'a removal takes a file or a whole folder, and a missing one is fine',
    run: async ({ files }) => {
      for (const path of ['a', 'b/c/d', 'bb']) await files.write(`gone/${path}`, Uint8Array.of(1));
      for (const path of ['a', 'b', 'b', 'never/was']) await files.remove(`gone/${path}`);
      return files.list('gone');
    },
    expected: ['bb'],
  },
  {
    name: 'a file can be adopted by its address, which can then be discarded',
    run: async ({ files }) => {
      await files.write('outside.jpg', Uint8Array.of(4, 5));
      const uri = await files.uri('outside.jpg', 'image/jpeg');
      await files.adopt(uri, 'adopted/photo.jpg');
      await files.discard(uri);
      return [...(await files.read('adopted/photo.jpg', 0, 9)), (await files.freeBytes()) > 0];
    },
    expected: [4, 5, true],
  },
];
