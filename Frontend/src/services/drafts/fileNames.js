/** A stored file is named after its entry and its type, never after its source. */
import { EXTENSIONS } from '../media/fileTypes.js';

const FAMILIES = { photo: 'image/', video: 'video/', voice: 'audio/' };

/** Each `{file, mime}` that an entry could be stored as, the usual one first. */
export const possibleFiles = ({ id, kind }) =>
  Object.entries(EXTENSIONS)
    .filter(([mime]) => mime.startsWith(FAMILIES[kind]))
    .map(([mime, ending]) => ({ mime, file: `${id}.${ending}` }));

export function fileOf(entry) {
  const possible = possibleFiles(entry);
  return possible.find(({ mime }) => mime === (entry.item ?? entry.source)?.mime) ?? possible[0];
}

export const previewNameOf = (entry) => `${entry.id}-preview.jpg`;

/** A photo as its device gave it, kept only until it has been re-encoded. */
export const sourceNameOf = (entry) => `${entry.id}-source`;

/** Every file that an entry may have, however far its storing got. */
export const fileNamesFor = (entry) =>
  entry.kind === 'text' ? [] : [fileOf(entry).file, previewNameOf(entry), sourceNameOf(entry)];
