import { messagesByField } from '@domain/inputs/fields';

/** A Formik `validate` from the schema that the server uses. */
export const validateWith = (schema) => (values) => messagesByField(schema.safeParse(values).error?.issues ?? []);
