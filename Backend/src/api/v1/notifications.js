import { NOTIFICATION_KINDS } from '@alcove/common/names.js';
import { z } from 'zod';
import { pageQuery } from '../schemas.js';
import { writing } from '../writing.js';

const toggles = z.strictObject(
  Object.fromEntries(NOTIFICATION_KINDS.map((kind) => [kind, z.boolean().optional()])),
);

export default async function notificationRoutes(app) {
  const { notifications } = app.context.services;

  app.get('/notifications', { schema: { querystring: pageQuery } }, ({ memberId, query }) =>
    notifications.list(memberId, query),
  );

  app.get('/notification-settings', ({ memberId }) => notifications.toggles(memberId));

  app.patch(
    '/notification-settings',
    { schema: { body: toggles } },
    writing((tx, { memberId, body }) => notifications.setToggles(tx, memberId, body)),
  );
}
