import { originFromExif } from './photoOrigin';

const NOTHING = { takenAt: null, lat: null, lng: null };

describe('a library photo’s place', () => {
  const southWest = { GPSLatitudeRef: 'S', GPSLongitudeRef: 'W' };

  it.each([
    ['iOS, unsigned', { GPSLatitude: 33.45, GPSLongitude: 70.6625 }],
    ['Android, signed', { GPSLatitude: -33.45, GPSLongitude: -70.6625 }],
    ['the file, in degrees, minutes and seconds', { GPSLatitude: [33, 27, 0], GPSLongitude: [70, 39, 45] }],
  ])('is read from %s', (_, tags) => {
    const { lat, lng } = originFromExif({ ...tags, ...southWest });
    expect(lat).toBeCloseTo(-33.45, 8);
    expect(lng).toBeCloseTo(-70.6625, 8);
  });

  it('is positive in the north and east', () => {
    const tags = { GPSLatitude: 51.5, GPSLatitudeRef: 'N', GPSLongitude: 0.12, GPSLongitudeRef: 'E' };
    expect(originFromExif(tags)).toMatchObject({ lat: 51.5, lng: 0.12 });
  });

  it.each([
    ['missing', {}],
    ['zeroed by Android', { GPSLatitude: 0, GPSLongitude: 0 }],
    ['half there', { GPSLatitude: 12 }],
    ['off the globe', { GPSLatitude: 91, GPSLongitude: 10 }],
    ['not a number', { GPSLatitude: [NaN, NaN, NaN], GPSLongitude: [NaN, NaN, NaN] }],
  ])('is none when %s', (_, tags) => expect(originFromExif(tags)).toEqual(NOTHING));
});

describe('a library photo’s time', () => {
  const DateTimeOriginal = '2026:03:02 14:30:05';

  it('uses the offset that the camera wrote', () => {
    expect(originFromExif({ DateTimeOriginal, OffsetTimeOriginal: '-06:00' }).takenAt).toBe('2026-03-02T20:30:05.000Z');
  });

  it.each([undefined, '   :  '])('is in this phone’s zone when the offset is %p', (OffsetTimeOriginal) => {
    const { takenAt } = originFromExif({ DateTimeOriginal, OffsetTimeOriginal });
    expect(takenAt).toBe(new Date(2026, 2, 2, 14, 30, 5).toISOString());
  });

  it.each(['0000:00:00 00:00:00', '    :  :     :  :  ', ''])('is none for a camera that wrote %p', (time) => {
    expect(originFromExif({ DateTimeOriginal: time })).toEqual(NOTHING);
  });
});
