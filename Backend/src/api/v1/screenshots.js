import { ids } from '../schemas.js';
import { writing } from '../writing.js';

export default async function screenshotRoutes(app) {
  const { screenshots } = app.context.services;
  const onePost = { schema: { params: ids('id') } };

  app.get('/posts/:id/screenshots', onePost, async ({ memberId, params }) => ({
    screenshots: await screenshots.list(memberId, params.id),
  }));

  app.post(
    '/posts/:id/screenshots',
    onePost,
    writing((tx, { memberId, params }) => screenshots.report(tx, memberId, params.id)),
  );
}
