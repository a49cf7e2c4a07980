import { STALE_TICKET_MESSAGE } from '../../domain/moves.js';

/** An error whose message is fit to show a person. `details` join the reply's body. */
export class Refusal extends Error {
  constructor(status, code, message, details) {
    super(message);
    Object.assign(this, { status, code, details });
  }

  get body() {
    return { code: this.code, message: this.message, ...this.details };
  }
}

function inWords(seconds) {
  if (seconds <= 60) return 'a minute';
  return seconds <= 7200 ? `${Math.ceil(seconds / 60)} minutes` : `${Math.ceil(seconds / 3600)} hours`;
}

/** Every way the API says no. */
export const refuse = {
  badInput: (message, fields) => new Refusal(400, 'bad_input', message, { fields }),
  badField: (field, message) => refuse.badInput(message, { [field]: message }),
  notNow: (message) => new Refusal(400, 'not_allowed_now', message),
  archived: () => new Refusal(400, 'archived', 'This project is archived, so it cannot be changed.'),
  noSession: () => new Refusal(401, 'no_session', 'Sign in to continue.'),
  forbidden: (message = 'Your role in this project does not allow that.') => new Refusal(403, 'forbidden', message),
  /** One of domain/'s refusals. */
  byRule: ({ cause, message }) => (cause === 'actor' ? refuse.forbidden(message) : refuse.notNow(message)),
  notLocal: () =>
    new Refusal(403, 'local_only', '`jobsite local` answers only this computer. Use `jobsite serve` for others.'),
  notFound: (thing) => new Refusal(404, 'not_found', `That ${thing} does not exist, or you have no access to it.`),
  stale: (ticket) => new Refusal(409, 'stale_version', STALE_TICKET_MESSAGE, { ticket }),
  tooLarge: (message) => new Refusal(413, 'too_large', message),
  wrongKind: (message) => new Refusal(415, 'wrong_kind', message),
  tooOften: (what, retryAfter) =>
    new Refusal(429, 'too_often', `Too many ${what}. Try again in ${inWords(retryAfter)}.`, { retryAfter }),
  broken: () => new Refusal(500, 'server_error', 'Something went wrong on the server. Try again.'),
  unavailable: (message) => new Refusal(503, 'unavailable', message),
  diskFull: () => new Refusal(507, 'disk_full', "The server's disk is full, so this was not saved. Try again later."),
};
