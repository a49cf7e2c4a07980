import { useFormikContext } from 'formik';
import { useEffect, useState } from 'react';

/** Calls `save` with the values of the form around it, each time that they change. */
export default function KeepTyping({ save }) {
  const { values } = useFormikContext();
  const [untouched] = useState(values);
  useEffect(() => {
    if (values !== untouched) save(values);
  }, [values, untouched, save]);
  return null;
}
