import TextBox from '@/components/controls/TextBox';

/** A number pad would lack the minus sign, the comma or the compass letters. */
export default function CoordinatesBox(props) {
  return (
    <TextBox
      placeholder="Latitude, longitude"
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
      {...props}
    />
  );
}
