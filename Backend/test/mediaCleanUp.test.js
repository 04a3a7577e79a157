import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { SEALED_PIECE_BYTES as PIECE } from '@alcove/common/sealedFormat.js';
import {
  assertRefused,
  createPost,
  createPostWithFile,
  createSurroundings,
  eventually,
  startServer,
} from './support/index.js';
import { beginUpload, openPut, storedParts } from './support/media.js';
import { serverForSuite } from './support/suite.js';

const filesGo = (server, post) => eventually(() => !storedParts(server, post).length, 'files go');

describe('cleaning up files', () => {
  const server = serverForSuite();

  test('the files of a deleted post or account go, and no others', async () => {
    const [ann, ben] = await server.members('Ann', 'Ben');
    const [kept, deleted, bens] = await Promise.all(
      [ann, ann, ben].map((owner) => createPostWithFile(owner)),
    );
    await ann.ok.delete(`/posts/${deleted.id}`);
    const reusing = await createPost(ann, { items: deleted.items });
    await ann.ok.put(`/media/${deleted.items[0].mediaKey}`, deleted.file);
    await server.database.query('DELETE FROM users WHERE id = $1', [ben.id]);

    await Promise.all([filesGo(server, deleted), filesGo(server, bens)]);
    assert.equal(storedParts(server, kept).length, 1);
    assert.equal(storedParts(server, reusing).length, 1);
  });

  test('a part that is arriving as its post is deleted is not kept', async () => {
    const ann = await server.member();
    const { post, address } = await beginUpload(ann, 100);
    const { request, reply } = openPut(server, ann, address, { 'content-length': 100 });
    request.write(Buffer.alloc(50));
    await eventually(() => storedParts(server, post).length);
    await ann.ok.delete(`/posts/${post.id}`);
    request.end(Buffer.alloc(50));
    await assertRefused(reply, 404);
    assert.deepEqual(storedParts(server, post), []);
  });

  test('an upload left for a week expires; a slow or a finished one does not', async () => {
    const ann = await server.member();
    const [left, slow] = [await beginUpload(ann, 3 * PIECE), await beginUpload(ann, 3 * PIECE)];
    const neverBegun = await createPost(ann, { files: 1 });
    const [finished, words] = [await createPostWithFile(ann), await createPost(ann)];
    await Promise.all([left.send(0, PIECE), slow.send(0, PIECE)]);
    await server.database.query(`UPDATE post_media SET touched_at = now() - interval '8 days'`);
    await slow.send(PIECE, 2 * PIECE);

    await server.context.tasks.run('expireUploads');
    const spared = [slow.post.id, finished.id, words.id];
    const { ids } = await ann.ok.post('/posts/visible', {
      ids: [...spared, left.post.id, neverBegun.id],
    });
    assert.deepEqual(ids.sort(), spared.sort());
    await filesGo(server, left.post);
  });
});

test('a delete that committed just before a crash is finished at the next start', async (t) => {
  const beside = await createSurroundings();
  let server = await startServer({ beside });
  t.after(() => server.close().finally(beside.remove));
  const post = await createPostWithFile(await server.member());
  await server.close();

  await beside.database.query('DELETE FROM posts');
  assert.equal(storedParts(beside, post).length, 1);
  server = await startServer({ beside });
  await filesGo(beside, post);
});
