/**
 * Every failure that a screen may show. `kind` says what to do about it:
 * offline and busy pass by themselves, refused and local are final, unauthorized ends the session,
 * and cancelled needs no word at all.
 */
export class AppError extends Error {
  constructor(code, message, { kind = 'local', status = null, cause } = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.kind = kind;
    this.status = status;
  }
}

export const cancelledError = () => new AppError('cancelled', 'Cancelled.', { kind: 'cancelled' });

export const offlineError = () =>
  new AppError('offline', 'Alcove can’t be reached. Check your connection and try again.', {
    kind: 'offline',
    status: 0,
  });

export const isPassing = (error) => error.kind === 'offline' || error.kind === 'busy';

/** The error for a reply of the server, whose body may be parsed or still text. */
export function replyError(status, body) {
  if (!status) return offlineError();
  const { code, message } = parseBody(body)?.error ?? {};
  // A reply that is not in our shape came from a proxy, and must not drop a write or end a session.
  if (!code) {
    const trouble = 'The server is having trouble. Try again in a moment.';
    return new AppError('unavailable', trouble, { kind: 'busy', status });
  }
  if (status === 401) return new AppError(code, message, { kind: 'unauthorized', status });
  const kind = status >= 500 || code === 'too_fast' ? 'busy' : 'refused';
  return new AppError(code, message, { kind, status });
}

function parseBody(body) {
  if (typeof body !== 'string') return body;
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}

/** Gives any thrown value a sentence that is fit to show. */
export function asAppError(error) {
  if (error instanceof AppError) return error;
  if (error?.code === 'disk_full') {
    const full = 'This phone is out of space. Free some and try again.';
    return new AppError('disk_full', full, { cause: error });
  }
  return new AppError('unexpected', 'Something went wrong. Please try again.', { cause: error });
}

/** For a removal: a thing that is already gone is as good as removed. */
export function ignoreMissing(error) {
  if (error.kind !== 'refused' || error.status !== 404) throw error;
}
