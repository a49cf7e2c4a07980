import { MB } from '../../domain/limits.js';
import { refuse } from './refusals.js';

export const BODY_BYTES = MB;

const DEEPEST_NESTING = 16;

const isTooDeep = (value, levelsLeft) =>
  typeof value === 'object' &&
  value !== null &&
  (levelsLeft === 0 || Object.values(value).some((child) => isTooDeep(child, levelsLeft - 1)));

export function acceptJsonBodies(app) {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) => {
    // Many clients name JSON on every request, also on those with nothing to send.
    if (text === '') return done(null, undefined);
    parse(request, text, (error, body) => {
      if (error) return done(refuse.badInput('The request is not valid JSON.'));
      if (isTooDeep(body, DEEPEST_NESTING)) {
        return done(refuse.badInput(`The request is nested more than ${DEEPEST_NESTING} levels deep.`));
      }
      done(null, body);
    });
  });
}
