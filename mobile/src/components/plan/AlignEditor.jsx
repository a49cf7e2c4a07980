import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { LIMITS } from '@domain/limits';
import Field from '@/components/controls/Field';
import SwitchRow from '@/components/controls/SwitchRow';
import { usePosition } from '@/hooks/map/usePosition';
import { cornersOf } from '@/utils/mercator';
import { boundsIn, cornerTexts } from './alignForm';
import AlignMap from './AlignMap';
import CornerField from './CornerField';
import OpacitySlider from './OpacitySlider';
import { sheetAt } from './sheetGeometry';

/** Align Plan's map and fields, which edit the same corners. */
export default function AlignEditor({ uri, aspect }) {
  const { values, setValues, submitCount, isValid } = useFormikContext();
  const { position } = usePosition();
  const [keepShape, setKeepShape] = useState(true);
  const [isGuessed, setGuessed] = useState(false);
  const map = useRef(null);
  const isPlaced = useRef(Boolean(values.southWest));

  function change(texts) {
    isPlaced.current = true;
    setGuessed(false);
    setValues({ ...values, ...texts });
  }

  function changeAndShow(texts) {
    change(texts);
    const bounds = boundsIn({ ...values, ...texts });
    if (bounds) map.current?.show(cornersOf(bounds));
  }

  // A project's first sheet starts where the user stands, if the fix comes before they begin.
  const startAt = useEffectEvent((point) => {
    changeAndShow(cornerTexts(sheetAt(point, aspect)));
    setGuessed(true);
  });
  useEffect(() => {
    if (position && !isPlaced.current) startAt(position);
  }, [position]);

  return (
    <View className="flex-1 md:flex-row">
      <AlignMap
        {...{ map, uri, aspect, keepShape, position, isGuessed }}
        opacity={values.opacity}
        bounds={boundsIn(values)}
        onChange={(bounds) => change(cornerTexts(bounds))}
      />
      <View
        className={`shrink border-t border-line md:max-h-full md:w-96 md:border-t-0 ${submitCount > 0 && !isValid ? 'max-h-[60%]' : 'max-h-[45%]'}`}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="w-full max-w-2xl gap-3 self-center p-4 pt-3"
        >
          <CornerField name="southWest" label="South-west corner" onChange={changeAndShow} />
          <CornerField name="northEast" label="North-east corner" onChange={changeAndShow} />
          <OpacitySlider />
          <Field name="name" label="Name" maxLength={LIMITS.planName} />
          <View className="-mx-4">
            <SwitchRow title="Keep the shape when dragging" value={keepShape} onChange={setKeepShape} />
          </View>
        </ScrollView>
      </View>
    </View>
  );
}
