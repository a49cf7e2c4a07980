import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent } from 'react';

/** Hands the form's values to `onChange` after every change, since a killed app gets no last word. */
export default function KeepUnfinished({ onChange }) {
  const { values } = useFormikContext();
  const keep = useEffectEvent(onChange);
  useEffect(() => void keep(values), [values]);
  return null;
}
