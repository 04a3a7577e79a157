import { byteSize } from '../../utils/bytes.js';
import { AppError } from '../errors.js';

/** Left free so that the database can still commit, and the phone still take a picture. */
const SPARE_BYTES = 50 * 1024 * 1024;

export const notZipError = () =>
  new AppError('not_an_export', 'This is not a ZIP file. Choose the one that Alcove exported.');

export const foreignError = () =>
  new AppError('not_an_export', 'This ZIP is not an Alcove export, or has lost its alcove.json.');

export const cutError = () =>
  new AppError('archive_cut', 'This ZIP is cut short. Copy or download it again, to the end.');

export const damagedError = (reason) =>
  new AppError('archive_damaged', `This export is damaged: ${reason}. Try another copy of it.`);

export const newerError = () =>
  new AppError('archive_newer', 'This export was made by a newer Alcove. Update the app first.');

export const unsupportedError = (reason) => new AppError('archive_unsupported', reason);

export async function requireRoom(files, bytes) {
  const lacking = bytes + SPARE_BYTES - (await files.freeBytes());
  if (lacking <= 0) return;
  const advice = `This phone has no room for these posts. Free ${byteSize(lacking)} and try again.`;
  throw new AppError('disk_full', advice);
}
