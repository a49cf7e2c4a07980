import { useRef } from 'react';
import { newId } from '@/services/newId';

/**
 * Saves a form's one new record, however often a reply is lost. Every try carries the same idempotency key, so a later
 * one may be answered with what an earlier one stored; `amend` then gives that the fields as they are now.
 */
export function useCreateOnce({ create, amend }) {
  const key = useRef(null);
  return async (fields) => {
    const isRetry = key.current !== null;
    key.current ??= newId();
    const { id } = await create(fields, key.current);
    if (isRetry) await amend(id, fields);
    return id;
  };
}
