// The library's web slider misplaces its own track, and takes no keyboard.
export default function Slider({ label, onChange, ...range }) {
  return (
    <input
      type="range"
      aria-label={label}
      className="h-12 min-w-0 flex-1 accent-ink"
      onChange={({ target }) => onChange(target.valueAsNumber)}
      {...range}
    />
  );
}
