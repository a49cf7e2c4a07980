// Remakes site-plan.png, which is committed because lettering depends on the fonts of the machine that draws it.
import sharp from 'sharp';
import { PLAN_IMAGE, SHEET } from '../site.js';
import { box, group, picture } from '../svg.js';
import { contours, drainage } from './grading.js';
import { lots } from './lots.js';
import { streets } from './streets.js';
import { titleBlock } from './title-block.js';

const sheet = picture(
  SHEET,
  box([0, 0], SHEET.width, SHEET.height, { fill: '#fff' }),
  group(
    { fontFamily: 'Liberation Sans, Arial, sans-serif', textAnchor: 'middle' },
    [contours, lots, streets, drainage, titleBlock].map((layer) => layer()),
  ),
);

await sharp(sheet, { density: 144 }).png({ palette: true, colours: 64, dither: 0 }).toFile(PLAN_IMAGE);
