/** Control codes move the cursor or retitle the window, and format codes reorder or hide text. */
const UNPRINTABLE = /[\p{Cc}\p{Cf}\p{Cs}\p{Zl}\p{Zp}]/gu;

const harmless = (text) =>
  text.replace(UNPRINTABLE, (character) => `\\u{${character.codePointAt(0).toString(16)}}`);

/** A member's words. Every line is marked, so that none can pass for a line of ours. */
export const quoted = (text) =>
  text
    .split(/\r?\n/)
    .map((line) => `  | ${harmless(line)}`)
    .join('\n');

function subjectOf({ subject, isAboutPost, postId }) {
  if (!isAboutPost) return `@${subject.username}`;
  return `a post by @${subject.username}${postId ? '' : ' (not available)'}`;
}

export function describeReport(report) {
  const { id, createdAt, reason, reporter, outcome, note } = report;
  const sender = reporter ? `@${reporter.username}` : 'a deleted account';
  const facts = [`#${id}`, createdAt, outcome ?? 'open', reason];
  const heading = `${facts.join('  ')}  ${subjectOf(report)}, reported by ${sender}`;
  return note ? `${heading}\n${quoted(note)}` : heading;
}
