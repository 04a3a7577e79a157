/** The only kinds of file that a post may hold. iOS players tell them apart by extension alone. */
export const EXTENSIONS = {
  'image/jpeg': 'jpg',
  'video/mp4': 'mp4',
  'video/quicktime': 'mov',
  'video/webm': 'webm',
  'audio/mp4': 'm4a',
  'audio/aac': 'aac',
  'audio/webm': 'webm',
};

/** Every local name is made here, so nothing that came from outside can reach a path. */
export const newFileName = (crypto, mime) => `${crypto.uuid()}.${EXTENSIONS[mime]}`;
