export const friendIds = (tx, memberId) =>
  tx.column('SELECT friend_id FROM friends WHERE user_id = $1', [memberId]);

/** Everyone whose phone may show the member in a request, a chat, a list or an alert. */
export const acquaintanceIds = (tx, memberId) =>
  tx.column(
    `SELECT requester_id FROM friendships WHERE addressee_id = $1
     UNION SELECT addressee_id FROM friendships WHERE requester_id = $1 AND delivered
     UNION SELECT first_id FROM threads WHERE second_id = $1
     UNION SELECT second_id FROM threads WHERE first_id = $1
     UNION SELECT user_id FROM blocks WHERE target_id = $1
     UNION SELECT user_id FROM mutes WHERE target_id = $1
     UNION SELECT user_id FROM notifications WHERE actor_id = $1
     UNION SELECT owner_id FROM screenshots JOIN posts ON id = post_id WHERE viewer_id = $1`,
    [memberId],
  );

export const retireUsername = (tx, usernameHash) =>
  tx.run('INSERT INTO retired_usernames VALUES ($1) ON CONFLICT DO NOTHING', [usernameHash]);

/** Everything of the member's follows by cascade, but for the address's count of codes. */
export const removeAccount = (tx, id) =>
  tx.run(
    `WITH gone AS (DELETE FROM accounts WHERE id = $1 RETURNING address_hash)
     DELETE FROM address_codes WHERE address_hash = (SELECT address_hash FROM gone)`,
    [id],
  );
