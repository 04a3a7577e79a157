export const transport = {
  // XMLHttpRequest, because fetch reports no upload progress.
  put: ({ url, headers = {}, bytes, signal, onProgress }) =>
    new Promise((resolve, reject) => {
      signal?.throwIfAborted();
      const request = new XMLHttpRequest();
      const abort = () => request.abort();
      signal?.addEventListener('abort', abort);

      request.upload.onprogress = ({ loaded }) => onProgress?.(loaded);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = () => reject(new Error('The upload lost its connection.'));
      request.onabort = () => reject(new DOMException('The upload was cancelled.', 'AbortError'));
      request.onloadend = () => signal?.removeEventListener('abort', abort);

      request.open('PUT', url);
      Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
      request.send(bytes);
    }),

  fetch: (url, options) => fetch(url, options),
};
