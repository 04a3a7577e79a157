import { Directory, File, Paths } from 'expo-file-system';
import { videoMime } from './videos.js';

export const UPLOAD_FOLDER = 'Upload';

// Where the modules put copies that can be made again. The folders of the camera, the picker and
// the recorder are left alone: however old, a file there may be all that a draft has of a capture.
const WORKING_FOLDERS = ['DocumentPicker', 'ImageManipulator', 'VideoThumbnails', UPLOAD_FOLDER];

function cachedFiles(name) {
  const folder = new Directory(Paths.cache, name);
  return folder.exists ? folder.list().filter((entry) => entry instanceof File) : [];
}

/** Deletes the working copies that a killed app left. Call it before any new work begins. */
export async function sweepLeftovers() {
  WORKING_FOLDERS.flatMap(cachedFiles).forEach((file) => file.delete());
}

/** The video that was being filmed at or after `sinceMs` when a kill or a fault cut it off. */
export async function recoverVideo(sinceMs) {
  const [video] = cachedFiles('Camera')
    .filter((file) => ['.mov', '.mp4'].includes(file.extension))
    .sort((a, b) => b.lastModified - a.lastModified);
  return video?.lastModified >= sinceMs ? { uri: video.uri, mime: videoMime(video.uri) } : null;
}
