import { Text } from 'react-native';

/** The small capital heading over a group or a part of a list. */
export default function Heading({ children, className = '' }) {
  return (
    <Text
      role="heading"
      aria-level={2}
      className={`text-sm font-semibold uppercase tracking-wider text-muted ${className}`}
    >
      {children}
    </Text>
  );
}
