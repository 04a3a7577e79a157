// The native modules give a full disk no code of its own, only the wording of the layer below.
const FULL_DISK = /ENOSPC|no space left|out of space|enough space|disk is full/i;

/** Runs `work`, and gives a failure for lack of space the code `disk_full`. */
export async function flaggingFullDisk(work) {
  try {
    return await work();
  } catch (error) {
    if (!FULL_DISK.test(error.message)) throw error;
    throw Object.assign(new Error(error.message, { cause: error }), { code: 'disk_full' });
  }
}
