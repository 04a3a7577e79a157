import { ids } from '../schemas.js';
import { writing } from '../writing.js';

export default async function saveRoutes(app) {
  const { saves } = app.context.services;
  const oneSave = { schema: { params: ids('postId') } };

  app.put(
    '/saved/:postId',
    oneSave,
    writing((tx, { memberId, params }) => saves.add(tx, memberId, params.postId)),
  );

  app.delete(
    '/saved/:postId',
    oneSave,
    writing((tx, { memberId, params }) => saves.remove(tx, memberId, params.postId)),
  );
}
