import { Directory, File, Paths } from 'expo-file-system';

export const UPLOAD_FOLDER = 'Upload';

// Where the modules put their results. Recordings are left alone: a draft may yet recover one.
const CACHE_FOLDERS = [
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'VideoThumbnails',
  UPLOAD_FOLDER,
];

// Anything newer may be a picture that the camera app is about to hand back.
const KEEP_MS = 24 * 60 * 60 * 1000;

/** Deletes the temporary copies that a killed app left in the system's cache. */
export async function sweepLeftovers() {
  CACHE_FOLDERS.map((name) => new Directory(Paths.cache, name))
    .flatMap((folder) => (folder.exists ? folder.list() : []))
    .filter((entry) => entry instanceof File && entry.lastModified < Date.now() - KEEP_MS)
    .forEach((file) => file.delete());
}
