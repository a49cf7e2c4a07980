import * as Location from 'expo-location';
import { log } from '@/utils/logger';

/** Reports where the top of the phone points, in degrees from north. Returns the way to stop. */
export function watchHeading(onHeading) {
  // True north is -1 until the phone knows where it is.
  const started = Location.watchHeadingAsync(({ trueHeading, magHeading }) =>
    onHeading(Math.round(trueHeading >= 0 ? trueHeading : magHeading) % 360),
  ).catch((error) => log.info('The compass is not available', error));
  return () => started.then((watch) => watch?.remove());
}
