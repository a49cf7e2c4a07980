import { useField } from 'formik';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { View } from 'react-native';
import { formatCoordinates } from '@domain/coordinates';
import IconButton from '@/components/controls/IconButton';
import Labelled from '@/components/controls/Labelled';
import CoordinatesBox from '@/components/map/CoordinatesBox';
import { usePosition } from '@/hooks/map/usePosition';
import { showError } from '@/utils/toast';

/** One corner of the sheet: typed, pasted, or taken from where the user stands. */
export default function CornerField({ name, label, onChange }) {
  const [{ value }, { touched, error }] = useField(name);
  const { position, permission, openSettings } = usePosition();

  function fillFromPosition() {
    if (position) onChange({ [name]: formatCoordinates(position) });
    else if (permission === 'denied') openSettings();
    else showError('Still finding your position. Try again in a moment.');
  }

  return (
    <Labelled label={label} error={touched ? error : undefined}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <CoordinatesBox aria-label={label} value={value} onChangeText={(text) => onChange({ [name]: text })} />
        </View>
        <IconButton
          icon={LocateFixed}
          label={`Use my position for the ${label.toLowerCase()}`}
          className="bg-line"
          onPress={fillFromPosition}
        />
      </View>
    </Labelled>
  );
}
