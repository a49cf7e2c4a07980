/** The shape of stored items. A release that changes it raises this number and converts what it finds. */
export const FORMAT = 1;

export function checkFormat(found) {
  if (found > FORMAT) throw new Error('Your unsent work was saved by a newer version of this app. Update the app.');
}
