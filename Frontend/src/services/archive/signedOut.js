/** Resolves to `[{id, username, posts, bytes}]`. `posts` is null where they can't be read. */
export async function describeLocalAccounts(localAccounts) {
  const accounts = [];
  for (const { id, username } of await localAccounts.list()) {
    // An account whose database no longer opens can still be erased, and must not hide the others.
    const [{ value }] = await Promise.allSettled([
      localAccounts.visit(id, (account) => account.media.usage()),
    ]);
    accounts.push({ id, username, posts: value?.own.posts ?? null, bytes: value?.own.bytes ?? 0 });
  }
  return accounts;
}

export const exportLocalAccount = (localAccounts, id, transfer) =>
  localAccounts.visit(id, (account) => account.archive.export({ ...transfer, localOnly: true }));
