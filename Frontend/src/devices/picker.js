import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { videoMime } from './videos.js';

// Android file providers disagree on what a ZIP is called.
const ARCHIVE_TYPES = [
  'application/zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];

const picked = (result) =>
  (result?.assets ?? []).map(({ uri, type, mimeType }) => ({
    uri,
    mime: mimeType ?? (type === 'video' ? videoMime(uri) : 'image/jpeg'),
  }));

export const picker = {
  /** Opens the system's photo picker, which needs no permission. */
  photos: ({ limit }) =>
    ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
    }).then(picked),

  cameraPhoto: () => ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }).then(picked),

  cameraVideo: ({ maxSeconds }) =>
    ImagePicker.launchCameraAsync({
      mediaTypes: ['videos'],
      videoMaxDuration: maxSeconds,
      // iOS takes no bitrate here, and two minutes of any larger preset can pass the size limit.
      videoQuality: ImagePicker.UIImagePickerControllerQualityType.VGA640x480,
    }).then(picked),

  /** What was picked or shot while Android had closed the app to free memory. */
  recover: () => ImagePicker.getPendingResultAsync().then(picked),

  async archive() {
    const { assets } = await getDocumentAsync({ type: ARCHIVE_TYPES, base64: false });
    return assets?.length ? { uri: assets[0].uri } : null;
  },
};
