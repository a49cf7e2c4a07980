import * as z from 'zod';

/** A date and time with its zone. ISO 8601 lets the seconds be left out, and Java does so whenever they are zero. */
export const instant = (error) =>
  z.union(
    [
      z.iso.datetime({ offset: true, error }),
      z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute, error }),
    ],
    error,
  );
