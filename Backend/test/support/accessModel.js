const pair = (one, other) => `${one} ${other}`;

/** Who may see what, in plain sets, written from the rules and not from the server's SQL. */
export class AccessModel {
  posts = [];
  friendships = new Map();
  blocks = new Set();
  mutes = new Set();

  friendship = (one, other) => this.friendships.get(pair(one, other));

  isBlocked = (one, other) =>
    this.blocks.has(pair(one, other)) || this.blocks.has(pair(other, one));

  linksTo = (viewer, post) =>
    [...post.shares].filter(([id, link]) => link && this.friendship(viewer, id)).map(([id]) => id);

  sees(viewer, post) {
    if (post.isDeleted) return false;
    if (post.ownerId === viewer) return true;
    if (this.isBlocked(viewer, post.ownerId)) return false;
    return post.shares.has(viewer) || this.linksTo(viewer, post).length > 0;
  }

  via = (viewer, post) =>
    post.ownerId === viewer || post.shares.has(viewer)
      ? null
      : this.linksTo(viewer, post).sort()[0];

  feed = (viewer) =>
    this.posts
      .filter((post) => this.sees(viewer, post) && !this.mutes.has(pair(viewer, post.ownerId)))
      .sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? 1 : -1));

  addPost(post) {
    this.posts.push({ ...post, ownerId: post.owner.id, shares: new Map(), savers: new Set() });
  }

  befriend(one, other, id) {
    this.friendships.set(pair(one, other), id).set(pair(other, one), id);
  }

  separate(one, other) {
    for (const [owner, viewer] of [
      [one, other],
      [other, one],
    ]) {
      this.friendships.delete(pair(owner, viewer));
      for (const post of this.posts.filter(({ ownerId }) => ownerId === owner)) {
        post.shares.delete(viewer);
        post.savers.delete(viewer);
      }
    }
  }

  /** `list` is 'blocks' or 'mutes'. */
  restrict(list, one, other, isOn) {
    this[list][isOn ? 'add' : 'delete'](pair(one, other));
    if (list === 'blocks' && isOn) this.separate(one, other);
  }

  dropLostSaves() {
    for (const post of this.posts) {
      post.savers = new Set([...post.savers].filter((saver) => this.sees(saver, post)));
    }
  }
}
