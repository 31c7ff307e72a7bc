import pino from "pino";

// An error's message and fields can quote what a family typed, so only its kind and place are kept.
function describeError(error) {
  return {
    type: error.constructor?.name,
    code: error.code,
    status: error.status,
    constraint: error.constraint,
    at: error.stack?.replace(error.message, "").match(/(?<=^ {4}at ).+/gm),
    cause: error.cause && describeError(error.cause),
  };
}

export function createLog({ level = "info", destination } = {}) {
  return pino(
    { level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: describeError } },
    destination,
  );
}
