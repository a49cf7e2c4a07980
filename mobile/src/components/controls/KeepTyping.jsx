import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent, useState } from 'react';

/** Calls `save` with the values of the form around it, each time that they change. */
export default function KeepTyping({ save }) {
  const { values } = useFormikContext();
  const [untouched] = useState(values);
  const keep = useEffectEvent(save);
  useEffect(() => {
    if (values !== untouched) keep(values);
  }, [values, untouched]);
  return null;
}
