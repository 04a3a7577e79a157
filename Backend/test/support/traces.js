/** The rows of the whole database that hold any of `needles`, with stored replies unwrapped. */
export async function rowsHolding({ database, context }, needles) {
  const kept = await database.query(
    'SELECT * FROM idempotency_keys WHERE reply_wrapped IS NOT NULL',
  );
  const replies = kept.map((row) =>
    context.vault.unwrap(`reply ${row.account_id} ${row.key}`, row.reply_wrapped),
  );
  const rows = [...(await database.dump()).split('\n'), ...replies];
  return rows.filter((row) => needles.some((needle) => row.includes(needle)));
}

/** Every form in which the server could name a member. */
export const marksOf = ({ context }, { id, email, user }) => [
  id,
  email,
  user.username,
  user.displayName,
  context.services.codes.hashAddress({ email }),
];
