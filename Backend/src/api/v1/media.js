import { badInput } from '../../core/errors.js';
import { MAX_SEALED_BYTES, readPartHeaders } from '../../core/parts.js';
import { ids } from '../schemas.js';
import { sendFile } from '../sendFile.js';

/** A transfer may take any time, but a connection that moves nothing for this long is closed. */
const IDLE_MS = 60_000;

export default async function mediaRoutes(app) {
  const { uploads, downloads } = app.context.services;
  const oneFile = (perMinute) => ({ schema: { params: ids('mediaKey') }, config: { perMinute } });

  // Hands the handler the unread stream.
  app.addContentTypeParser('application/octet-stream', (_request, body, done) => done(null, body));

  app.put('/media/:mediaKey', { ...oneFile(3000), bodyLimit: MAX_SEALED_BYTES }, (request) => {
    const { memberId, params, headers, body, raw } = request;
    if (body !== raw) throw badInput('Send the sealed bytes as application/octet-stream.');
    raw.setTimeout(IDLE_MS);
    return uploads.add(memberId, params.mediaKey, readPartHeaders(headers), body);
  });

  app.get('/media/:mediaKey/status', oneFile(3000), ({ memberId, params }) =>
    uploads.status(memberId, params.mediaKey),
  );

  app.get('/media/:mediaKey', oneFile(6000), async (request, reply) => {
    const file = await downloads.open(request.memberId, request.params.mediaKey);
    request.raw.setTimeout(IDLE_MS);
    await sendFile(request, reply, file);
  });
}
