import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { isCutOffJpeg } from './cutOffJpeg';

const fixture = (name) => readFileSync(require.resolve(`../../../../server/photos/fixtures/${name}`));

const whole = fixture('orientation-1.jpg');

it.each(['orientation-6.jpg', 'progressive.jpg', 'cmyk.jpg'])(
  'finds %s whole, and cut off at every shorter length',
  (name) => {
    const bytes = fixture(name);
    const lengths = Array.from(bytes.keys()).slice(2);
    expect(isCutOffJpeg(bytes)).toBe(false);
    expect(lengths.filter((length) => !isCutOffJpeg(bytes.subarray(0, length)))).toEqual([]);
  },
);

it('is not misled by a thumbnail in the headers, or by a video after the picture', () => {
  const length = whole.length + 2;
  const thumbnail = Buffer.concat([Buffer.from([0xff, 0xe1, length >> 8, length & 0xff]), whole]);
  const photo = Buffer.concat([whole.subarray(0, 2), thumbnail, whole.subarray(2)]);
  expect(isCutOffJpeg(photo.subarray(0, -100))).toBe(true);
  expect(isCutOffJpeg(Buffer.concat([photo, Buffer.from('ftypmp42')]))).toBe(false);
});

it('leaves other formats to the decoder', () => expect(isCutOffJpeg(fixture('alpha.png'))).toBe(false));
