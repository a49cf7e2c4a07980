import { Formik } from 'formik';
import { useRef } from 'react';
import { messagesByField } from '@domain/inputs/fields';
import { describeError } from '@/services/errors';

/**
 * A Formik form that is checked by the server's own schema. `onSubmit` gets the cleaned values. If it rejects, the
 * message goes beside the field that it names, or else into the form's `status`; what was typed stays.
 * A second submit joins the one under way.
 */
export default function Form({ schema, onSubmit, ...formik }) {
  const underWay = useRef(null);

  async function submit(values, { setErrors, setStatus }) {
    setStatus(undefined);
    try {
      await onSubmit(schema.parse(values));
    } catch (error) {
      const { message, fields } = describeError(error);
      if (Object.keys(fields ?? {}).some((name) => name in values)) setErrors(fields);
      else setStatus(message);
    }
  }

  const submitOnce = (...args) => (underWay.current ??= submit(...args).finally(() => (underWay.current = null)));

  const validate = (values) => messagesByField(schema.safeParse(values).error?.issues ?? []);

  return <Formik validate={validate} onSubmit={submitOnce} {...formik} />;
}
