// Only a worker may write into the middle of a file. On the page, each write copies the whole file.
self.onmessage = async ({ data: { file, bytes, offset } }) => {
  try {
    const access = await file.createSyncAccessHandle();
    try {
      if (access.write(bytes, { at: offset }) !== bytes.length) {
        throw new DOMException('The write was cut short.', 'QuotaExceededError');
      }
    } finally {
      access.close();
    }
    self.postMessage(null);
  } catch ({ name, message }) {
    self.postMessage({ name, message });
  }
};
