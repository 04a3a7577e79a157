/** A refusal whose code and message are fit to send to the caller. */
export class ApiError extends Error {
  constructor(status, code, message, options) {
    super(message, options);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
  }

  get body() {
    return { error: { code: this.code, message: this.message } };
  }
}

/** A reason not to start, in a sentence that tells the operator what to change. */
export class StartupError extends Error {}

export const badInput = (message, code = 'bad_input') => new ApiError(400, code, message);
export const unauthorized = () => new ApiError(401, 'unauthorized', 'Sign in again to continue.');
export const forbidden = (code, message) => new ApiError(403, code, message);
export const notFound = (thing) => new ApiError(404, 'not_found', `That ${thing} was not found.`);
export const conflict = (code, message) => new ApiError(409, code, message);
export const tooLarge = (message, code = 'too_large') => new ApiError(413, code, message);

export const tooFast = (message = 'That was too fast. Try again in a minute.', code = 'too_fast') =>
  new ApiError(429, code, message);

export const unavailable = (cause, message = 'Alcove is unavailable. Try again shortly.') =>
  new ApiError(503, 'unavailable', message, { cause });

const FOREIGN_KEY_VIOLATION = '23503';
const DISK_FAULTS = new Set(['ENOSPC', 'EDQUOT', 'EROFS', 'EIO', 'EMFILE']);

/** Decides what the caller is told about anything thrown. */
function toApiError(error) {
  if (error instanceof ApiError) return error;
  // What the write pointed at was deleted while it ran.
  if (error.code === FOREIGN_KEY_VIOLATION) return notFound('item');
  if (DISK_FAULTS.has(error.code)) return unavailable(error);
  if (error.statusCode === 413) return tooLarge('That request is too large.');
  if (error.statusCode >= 400 && error.statusCode < 500) return badInput(error.message);
  return new ApiError(500, 'internal', 'Something went wrong on the server.');
}

/** As `toApiError`, and logs whatever was not the caller's doing. */
export function reportError(log, error) {
  const refusal = toApiError(error);
  if (refusal.status >= 500) log.error({ err: error }, 'call failed');
  return refusal;
}
