/** Ids sort by the time they were made, so lists page by id and indexes grow at one end. */
export { v7 as newId } from 'uuid';

const ID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

export const isId = (text) => ID.test(text);
