import { LIMITS } from '@alcove/common/limits.js';
import { AppError } from '../errors.js';
import { draftFull } from './refusals.js';

const PICKERS = {
  library: {
    kind: 'photo',
    name: 'photo library',
    open: (picker, limit) => picker.photos({ limit }),
  },
  cameraPhoto: { kind: 'photo', name: 'camera app', open: (picker) => picker.cameraPhoto() },
  cameraVideo: {
    kind: 'video',
    name: 'camera app',
    open: (picker) => picker.cameraVideo({ maxSeconds: LIMITS.videoSeconds }),
  },
};

/** Captures that arrive whole: from the shutter, the photo library or the phone's camera app. */
export function createPicking(account, entries, intake) {
  const { devices } = account;
  let exposure = null;

  async function expose(camera) {
    await entries.ready();
    entries.requireRoom();
    const photo = await camera.takePhoto().catch((cause) => {
      const message = 'That photo could not be taken. Check that this phone has free space.';
      throw new AppError('no_photo', message, { cause });
    });
    account.background(intake.add({ kind: 'photo', origin: 'camera' }, [photo]));
  }

  return {
    /** Resolves once the camera is free for the next photo. */
    takePhoto: (camera) => (exposure ??= expose(camera).finally(() => (exposure = null))),

    shutterClosed: () => Promise.allSettled([exposure]),

    /** `from` is library, cameraPhoto or cameraVideo. */
    async pick(from) {
      const { kind, name, open } = PICKERS[from];
      await entries.ready();
      entries.requireRoom();
      // Android may close the app behind a picker. This note makes the next start ask for the result.
      const id = devices.crypto.uuid();
      await entries.add({ id, kind, origin: 'picker', state: 'open' });

      try {
        const sources = await open(devices.picker, entries.room()).catch((cause) => {
          const message = `The ${name} gave Alcove no ${kind} that can be read. Your draft is kept.`;
          throw new AppError('picker_failed', message, { cause });
        });
        const surplus = sources.splice(Math.max(0, entries.room()));
        if (surplus.length) account.notice(draftFull().message, 'caution');
        await Promise.all([
          intake.add({ kind, origin: 'picker' }, sources),
          ...surplus.map(({ uri }) => devices.files.discard(uri)),
        ]);
      } finally {
        await entries.remove([id]);
      }
    },
  };
}
