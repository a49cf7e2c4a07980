const UNREACHABLE = "Can't reach the server. Check your connection.";
const NOT_THE_SERVER = "The server isn't answering. If this Wi-Fi has a login page, open it first.";

/** Nothing was asked of the server, or what answered was something else. */
class ConnectionError extends Error {}

export const connectTo = (purpose) => new ConnectionError(`Connect to ${purpose}`);

export const notTheServer = () => new ConnectionError(NOT_THE_SERVER);

// A Wi-Fi login page or a proxy can answer with any status, but not in the API's shape.
const isApiError = (body) => typeof body?.code === 'string' && typeof body.message === 'string';

/** Any failure, in words for a person. `status` is the API's own; `offline` means that the API did not answer. */
export function describeError(error) {
  const { status, data } = error?.response ?? {};
  if (isApiError(data)) return { message: data.message, fields: data.fields ?? {}, status, offline: false };
  const unanswered = { fields: {}, status: null };
  if (error?.isAxiosError) return { ...unanswered, message: status ? NOT_THE_SERVER : UNREACHABLE, offline: true };
  return {
    ...unanswered,
    message: error?.message || 'Something went wrong. Try again.',
    offline: error instanceof ConnectionError,
  };
}

/** Whether the same request may well succeed later. */
export function isPassing(error) {
  const { offline, status } = describeError(error);
  return offline || status >= 500 || status === 408 || status === 429;
}
