import { Children, Fragment } from 'react';
import { View } from 'react-native';
import Heading from './Heading';

/** A white rounded group on the grey page, with a line between its children. */
export default function Group({ title, children }) {
  return (
    <View className="overflow-hidden rounded-2xl bg-white">
      {Boolean(title) && <Heading className="px-4 pb-1 pt-4">{title}</Heading>}
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <View className="ml-4 h-px bg-line" />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}
