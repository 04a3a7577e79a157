import { readPostText } from '@alcove/common/text.js';
import { AppError, asAppError } from '../errors.js';
import { createEntries, isShown } from './entries.js';
import { createIntake } from './intake.js';
import { createPicking } from './picking.js';
import { createRecording } from './recording.js';
import { recoverDraft } from './recovery.js';

function toPostItem({ id, kind, state, item, problem }, order) {
  if (state !== 'ready') {
    const reason = problem ?? 'Try again in a moment.';
    throw new AppError('not_stored', `Item ${order + 1} is not stored yet. ${reason}`);
  }
  if (kind !== 'text') return { id, kind, order, ...item };
  const { value, error } = readPostText(item.text);
  if (error) throw new AppError('bad_text', `Item ${order + 1} can’t be saved. ${error}`);
  return { id, kind, order, ...item, text: value };
}

/** The post being made. It is stored as it changes, and nothing about it leaves the phone. */
export function createDrafts(account) {
  const entries = createEntries(account);
  const intake = createIntake(account, entries);
  const { stopRecording, ...recording } = createRecording(account, entries, intake);
  const { shutterClosed, ...picking } = createPicking(account, entries, intake);
  // A keyboard can report one last correction for text that was just saved or removed.
  const closedTexts = new Set();
  let handover = null;

  /** Ends a recording, and waits until the camera or microphone has handed over what it has. */
  async function finishCapturing() {
    await Promise.all([stopRecording(), shutterClosed()]);
  }

  async function removeWhere(test) {
    await entries.ready();
    // Files that a post is taking over are no longer the draft's to delete.
    while (handover) await Promise.allSettled([handover]);
    const removed = entries.all().filter(test);
    for (const { id } of removed) closedTexts.add(id);
    await intake.drop(removed);
  }

  async function retry() {
    await entries.ready();
    await Promise.all([intake.retry(), entries.persist()]);
  }

  async function writePost() {
    const finished = entries.all().filter((entry) => entry.state !== 'open');
    const shown = finished.filter(isShown);
    if (!shown.length) throw new AppError('empty_draft', 'There is nothing to save yet.');
    const post = {
      id: account.devices.crypto.uuid(),
      // When its last item was captured, however much later Save is pressed.
      createdAt: shown.map((entry) => entry.capturedAt).sort()[shown.length - 1],
      items: shown.map(toPostItem),
    };
    const ids = finished.map((entry) => entry.id);
    try {
      handover = entries.handOver(ids, (tx) => account.posts.addPrivate(tx, post));
      await handover;
    } catch (cause) {
      const { code, message, kind } = asAppError(cause);
      throw new AppError(code, `${message} Your draft is kept.`, { kind, cause });
    } finally {
      handover = null;
    }
    for (const id of ids) closedTexts.add(id);
    return post.id;
  }

  return {
    ...recording,
    ...picking,
    finishCapturing,
    retry,

    start() {
      account.background(recoverDraft(account, entries, intake));
    },

    /** Each item has a `state` of storing, ready or failed. `problem` is set if a write failed. */
    async read() {
      await entries.ready();
      const items = entries
        .all()
        .filter(isShown)
        .map(({ id, kind, state, problem, item }) => ({ id, kind, state, problem, ...item }));
      return { items, problem: entries.problem(), everSaved: entries.everSaved() };
    },

    /** Keeps text exactly as typed, over the limit too. Only Save refuses it. */
    async setText({ id, text, bgColor }) {
      await entries.ready();
      const known = entries.get(id);
      if (closedTexts.has(id) || (!known && !text.trim())) return;
      if (!known || !isShown(known)) entries.requireRoom();
      const fields = { item: { text, bgColor }, capturedAt: new Date().toISOString() };
      await (known
        ? entries.update(id, fields)
        : entries.add({ id, kind: 'text', state: 'ready', ...fields }));
    },

    /** `by` is -1 for one place earlier, 1 for one later. */
    async move({ id, by }) {
      await entries.ready();
      const shown = entries.all().filter(isShown);
      const from = shown.findIndex((entry) => entry.id === id);
      if (shown[from] && shown[from + by]) await entries.swap(shown[from], shown[from + by]);
    },

    remove: (id) => removeWhere((entry) => entry.id === id),

    async discard() {
      await finishCapturing();
      await removeWhere(() => true);
    },

    /** Makes the draft one private post, and gives its id. A failure leaves the draft as it was. */
    async save() {
      await finishCapturing();
      await retry();
      return intake.whenIdle(writePost);
    },
  };
}
