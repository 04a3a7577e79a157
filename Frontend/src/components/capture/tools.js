import Camera from 'lucide-react-native/icons/camera';
import Mic from 'lucide-react-native/icons/mic';
import Type from 'lucide-react-native/icons/type';
import Video from 'lucide-react-native/icons/video';

/** The four tools, by the kind of item that each makes. */
export const TOOLS = {
  text: { label: 'Text', noun: 'text', icon: Type },
  photo: { label: 'Photo', noun: 'photo', icon: Camera, needs: ['camera'], purpose: 'take photos' },
  video: {
    label: 'Video',
    noun: 'video',
    icon: Video,
    needs: ['camera', 'microphone'],
    purpose: 'record video',
  },
  voice: {
    label: 'Voice',
    noun: 'voice clip',
    icon: Mic,
    needs: ['microphone'],
    purpose: 'record your voice',
  },
};
