/** Resolves to `{userId}`, which is null once that member is deleted, or to null if unclaimed. */
export const findClaim = (db, hash) =>
  db.row('SELECT user_id AS "userId" FROM store_purchases WHERE hash = $1', [hash]);

export const claim = (tx, hash, memberId) =>
  tx.run('INSERT INTO store_purchases (hash, user_id) VALUES ($1, $2) ON CONFLICT DO NOTHING', [
    hash,
    memberId,
  ]);

export const save = (tx, memberId, { productId, originalPurchaseAt, paidUntil, graceUntil }) =>
  tx.run(
    `INSERT INTO subscriptions (user_id, product_id, original_purchase_at, paid_until, grace_until)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (user_id) DO UPDATE SET product_id = $2, paid_until = $4, grace_until = $5,
       original_purchase_at = least(subscriptions.original_purchase_at, $3)`,
    [memberId, productId, originalPurchaseAt, paidUntil, graceUntil],
  );

export const find = (db, memberId) =>
  db.row(
    `SELECT product_id AS "productId", original_purchase_at AS "originalPurchaseAt",
            CASE WHEN paid_until > now() THEN 'active'
                 WHEN grace_until > now() THEN 'grace'
                 ELSE 'expired' END AS status
     FROM subscriptions WHERE user_id = $1`,
    [memberId],
  );
