import { Fragment, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import PhotoFacts from './PhotoFacts';
import PhotoPane from './PhotoPane';

const isWide = ({ width, height }) => width > height;

/** One or two `sides`, each { name, photos }, filling the screen. The side that has `photoId` opens at it. */
export default function PhotoComparison({ ticket, sides, photoId }) {
  const screen = useWindowDimensions();
  const [shownIds, setShownIds] = useState({});
  const [alone, setAlone] = useState(null);

  const shown = sides
    .filter(({ name }) => !alone || name === alone)
    .map(({ name, photos }) => ({
      name,
      photos,
      photo: photos.find(({ id }) => id === (shownIds[name] ?? photoId)) ?? photos[0],
    }));

  // Two wide photos abreast would be stamps on an upright phone.
  const isStacked = !isWide(screen) && sides.every(({ photos }) => isWide(photos[0]));
  const rows = isStacked ? shown.map((side) => [side]) : [shown];

  // The captions have a row of their own, so that a longer one does not push its photo out of line.
  return (
    <View className="flex-1 bg-ink">
      {rows.map((row) => (
        <Fragment key={row[0].name}>
          <View className="flex-1 flex-row gap-0.5">
            {row.map((side) => (
              <PhotoPane
                key={side.name}
                {...side}
                onShow={({ id }) => setShownIds({ ...shownIds, [side.name]: id })}
                isAlone={Boolean(alone)}
                onToggleAlone={sides.length > 1 ? () => setAlone(alone ? null : side.name) : undefined}
              />
            ))}
          </View>
          <View className="flex-row">
            {row.map(({ name, photo }) => (
              <View key={name} className="flex-1 px-3 py-2">
                <PhotoFacts onDark photo={photo} ticket={ticket} />
              </View>
            ))}
          </View>
        </Fragment>
      ))}
    </View>
  );
}
