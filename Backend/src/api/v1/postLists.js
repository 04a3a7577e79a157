import { pageQuery, uuid } from '../schemas.js';

export default async function postListRoutes(app) {
  const { postLists } = app.context.services;
  const list = (path, read, querystring = pageQuery) =>
    app.get(path, { schema: { querystring } }, ({ memberId, query }) => read(memberId, query));

  list('/feed', postLists.feed);
  list('/posts', postLists.own);
  list('/saved', postLists.saved);
  list('/shared-with-me', postLists.sharedWithMe, pageQuery.extend({ ownerId: uuid.optional() }));
}
