import pino from 'pino';

/** Mistakes in our own code or SQL, whose messages name identifiers and never values. */
const isProgrammingFault = (error) =>
  error instanceof ReferenceError ||
  (error instanceof TypeError && /^Cannot read prop|is not a function$/.test(error.message)) ||
  /^42...$/.test(error.code);

/** Libraries quote addresses and values in their messages, so a log keeps only kind and place. */
function describeError(error) {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: error.code,
    constraint: error.constraint,
    message: isProgrammingFault(error) ? error.message : undefined,
    stack: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm),
    cause: error.cause && describeError(error.cause),
  };
}

const dropLine = () => undefined;

/**
 * On a full disk pino's own writer would stop the server. This one loses the lines that do not fit,
 * since there is nowhere left to report them, and carries on once there is room.
 */
function standardOutput() {
  if (!process.stdout.listeners('error').includes(dropLine)) process.stdout.on('error', dropLine);
  return process.stdout;
}

/** Always give `log.error({err}, 'what failed')` its text, or pino uses the error's message. */
export const createLog = (level, stream = standardOutput()) =>
  pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: {
        err: describeError,
        req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
      },
    },
    stream,
  );
