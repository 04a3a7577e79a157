import { Directory, File, Paths } from 'expo-file-system';
import { videoMime } from './videos.js';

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

function cachedFiles(name) {
  const folder = new Directory(Paths.cache, name);
  return folder.exists ? folder.list().filter((entry) => entry instanceof File) : [];
}

const newestVideo = () =>
  cachedFiles('Camera')
    .filter((file) => ['.mov', '.mp4'].includes(file.extension))
    .sort((a, b) => b.lastModified - a.lastModified)[0];

/** Deletes the temporary copies that a killed app left in the system's cache. */
export async function sweepLeftovers() {
  const recoverable = newestVideo();
  CACHE_FOLDERS.flatMap(cachedFiles)
    .filter((file) => file.lastModified < Date.now() - KEEP_MS)
    .filter((file) => file.uri !== recoverable?.uri)
    .forEach((file) => file.delete());
}

/** The video that was being filmed at or after `sinceMs` when a kill or a fault cut it off. */
export async function recoverVideo(sinceMs) {
  const video = newestVideo();
  return video?.lastModified >= sinceMs ? { uri: video.uri, mime: videoMime(video.uri) } : null;
}
