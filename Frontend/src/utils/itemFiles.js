import { LIMITS } from '@alcove/common/limits.js';

export const PREVIEW_MIME = 'image/jpeg';
/** Previews load unasked as cards scroll by, so a sender must not be able to make them large. */
const PREVIEW_MAX_BYTES = 2 * 1024 * 1024;

const FIELDS = {
  preview: { key: 'previewKey', name: 'previewFile', size: 'previewSize' },
  full: { key: 'mediaKey', name: 'file', size: 'size' },
};

/** One of an item's two files. `name` is set only if this phone holds the original. */
export function fileOf(item, variant) {
  const fields = FIELDS[variant];
  const isPreview = variant === 'preview';
  return {
    fields,
    isPreview,
    mediaKey: item[fields.key],
    name: item[fields.name],
    mime: isPreview ? PREVIEW_MIME : item.mime,
    maxBytes: isPreview ? PREVIEW_MAX_BYTES : LIMITS.fileBytes,
  };
}

/** Those of an item's files that have a place on the server. */
export const sharedFilesOf = (item) =>
  Object.keys(FIELDS)
    .map((variant) => fileOf(item, variant))
    .filter((file) => file.mediaKey);
