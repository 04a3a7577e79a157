import { createWriteStream } from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { describeReport, quoted } from './printing.js';

const EXTENSIONS = { photo: 'jpg', video: 'mp4', voice: 'm4a' };

/** Yields the lines that show a report in full. Pictures and recordings go to a private folder. */
export async function* openReport({ moderation, users }, report) {
  let folder;

  /** The name is always ours, never one from a manifest. */
  async function save(name, chunks) {
    folder ??= await mkdtemp(path.join(tmpdir(), `alcove-report-${report.id}-`));
    const file = path.join(folder, name);
    return pipeline(chunks, createWriteStream(file, { mode: 0o600 })).then(
      () => `  ${file}`,
      (error) => `  ${name} could not be opened: ${error.message}`,
    );
  }

  async function* showPost() {
    const { items, read } = await moderation.openPost(report);
    if (!items) yield 'The post is damaged and cannot be opened.';
    for (const [index, { kind, text, mediaKey, previewKey }] of (items ?? []).entries()) {
      const number = index + 1;
      yield `Item ${number}, ${kind}:`;
      if (kind === 'text') yield quoted(text ?? '');
      else yield save(`${number}.${EXTENSIONS[kind]}`, read(mediaKey));
      // Feeds show the preview, and nothing makes it match its file.
      if (previewKey) yield save(`${number}-preview.jpg`, read(previewKey));
    }
  }

  const { id, displayName, avatarUrl } = report.subject;
  yield describeReport(report);
  yield `Display name:\n${quoted(displayName)}`;
  if (avatarUrl) {
    yield 'Profile picture:';
    yield save('profile.jpg', [await users.avatar(id, path.posix.basename(avatarUrl))]);
  }
  if (report.postId) yield* showPost();
  if (folder) yield `These files are not encrypted. Delete ${folder} when you are done.`;
}
