/** A phone's camera already shoots at its full size. */
export const raiseResolution = () => undefined;
