const ROOT = 'alcove';

const segments = (path) => [ROOT, ...path.split('/').filter(Boolean)];

async function folderAt(names, options) {
  let folder = await navigator.storage.getDirectory();
  for (const name of names) folder = await folder.getDirectoryHandle(name, options);
  return folder;
}

async function placeOf(path, options) {
  const names = segments(path);
  return { name: names.pop(), folder: await folderAt(names, options) };
}

const whenMissing = (fallback) => (error) => {
  if (['NotFoundError', 'TypeMismatchError'].includes(error.name)) return fallback;
  throw error;
};

function flagFullDisk(error) {
  if (error.name !== 'QuotaExceededError') throw error;
  throw Object.assign(new Error(error.message), { code: 'disk_full' });
}

let lastCall = Promise.resolve();

/** One call at a time, because a file that is being written cannot be read, moved or removed. */
const inTurn =
  (work) =>
  (...args) => {
    const call = () => work(...args);
    lastCall = lastCall.then(call, call);
    return lastCall.catch(flagFullDisk);
  };

function createWriter() {
  const worker = new Worker(new URL('./writer.worker.js', window.location.href));
  return (file, bytes, offset) =>
    new Promise((resolve, reject) => {
      worker.onmessage = ({ data: failure }) =>
        failure ? reject(new DOMException(failure.message, failure.name)) : resolve();
      const copy = bytes.slice();
      worker.postMessage({ file, bytes: copy, offset }, [copy.buffer]);
    });
}

/** Files in the browser's origin-private file system. */
export function createFiles() {
  const writeAt = createWriter();
  const addresses = new Map();
  // Each step down a path is a trip to another process, so a file is looked up once.
  const handles = new Map();

  async function fileAt(path, options) {
    if (!handles.has(path)) {
      const { folder, name } = await placeOf(path, options);
      handles.set(path, await folder.getFileHandle(name, options));
    }
    return handles.get(path);
  }

  const contentsOf = async (path) => (await fileAt(path)).getFile();

  // An address shows a file as it was, so it ends when the file changes.
  function revokeUnder(path) {
    for (const [known, address] of addresses) {
      if (known !== path && !known.startsWith(`${path}/`)) continue;
      URL.revokeObjectURL(address);
      addresses.delete(known);
    }
  }

  return {
    size: inTurn((path) => contentsOf(path).then(({ size }) => size, whenMissing(null))),

    read: inTurn(async (path, offset, length) => {
      const piece = (await contentsOf(path)).slice(offset, offset + length);
      return new Uint8Array(await piece.arrayBuffer());
    }),

    write: inTurn(async (path, bytes, offset = 0) => {
      revokeUnder(path);
      await writeAt(await fileAt(path, { create: true }), bytes, offset);
    }),

    move: inTurn(async (from, to) => {
      const file = await fileAt(from);
      const { folder, name } = await placeOf(to, { create: true });
      handles.clear();
      await file.move(folder, name);
      [from, to].forEach(revokeUnder);
    }),

    remove: inTurn(async (path) => {
      revokeUnder(path);
      handles.clear();
      await placeOf(path)
        .then(({ folder, name }) => folder.removeEntry(name, { recursive: true }))
        .catch(whenMissing());
    }),

    list: inTurn((path) =>
      folderAt(segments(path)).then((folder) => Array.fromAsync(folder.keys()), whenMissing([])),
    ),

    uri: inTurn(async (path, mime) => {
      if (!addresses.has(path)) {
        const contents = await contentsOf(path);
        addresses.set(path, URL.createObjectURL(contents.slice(0, contents.size, mime)));
      }
      return addresses.get(path);
    }),

    adopt: inTurn(async (uri, path) => {
      const { body } = await fetch(uri);
      const file = await fileAt(path, { create: true });
      await body.pipeTo(await file.createWritable());
      revokeUnder(path);
      URL.revokeObjectURL(uri);
    }),

    discard: async (uri) => URL.revokeObjectURL(uri),

    async freeBytes() {
      const { quota, usage } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
