import { possibleFiles } from './fileNames.js';

const FINDERS = {
  picker: ({ picker }) => picker.recover(),

  camera: async ({ camera }, { capturedAt }) => [await camera.recover(Date.parse(capturedAt))],

  async recorder({ recorder }, { source }) {
    const found = source && (await recorder.recover(source.uri));
    return [found && { ...source, ...found }];
  },
};

/** What a device still holds for an entry that it never finished. It may well hold nothing. */
export async function salvage(devices, entry) {
  const [search] = await Promise.allSettled([FINDERS[entry.origin](devices, entry)]);
  return (search.value ?? []).filter(Boolean);
}

/** On a full disk a recording can be moved in although the draft could not be told that it ended. */
async function alreadyMoved({ devices, folders }, entry) {
  for (const { file, mime } of possibleFiles(entry)) {
    if (await devices.files.size(`${folders.media}/${file}`)) return [{ ...entry.source, mime }];
  }
  return null;
}

/** Finishes whatever was under way when the app was last killed. */
export async function recoverDraft(account, entries, intake) {
  await entries.ready();
  const unfinished = entries.all().filter((entry) => entry.state === 'open');
  const stores = [intake.resume()];

  for (const entry of unfinished) {
    const sources = (await alreadyMoved(account, entry)) ?? (await salvage(account.devices, entry));
    stores.push(intake.fill(entry, sources).then(() => report(entry, sources)));
  }
  await Promise.all(stores);

  function report({ id, origin }, sources) {
    if (entries.get(id)) {
      account.notice('Alcove closed while you were capturing. What it had is in your draft.');
    } else if (origin !== 'picker' || sources.length) {
      account.notice('Alcove closed during a capture, and it could not be recovered.', 'caution');
    }
  }
}
