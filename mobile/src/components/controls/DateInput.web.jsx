export default function DateInput({ label, value, onChange }) {
  return (
    <input
      type="date"
      aria-label={label}
      max="9999-12-31"
      value={value ?? ''}
      onChange={({ target }) => onChange(target.value || null)}
      className={`h-14 w-full rounded-2xl border border-edge bg-white px-4 font-[-apple-system,Roboto,Arial] text-[16px] ${value ? 'text-ink' : 'text-muted'}`}
    />
  );
}
