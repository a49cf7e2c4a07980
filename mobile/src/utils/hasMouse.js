/** True in a desktop's browser, where a focused field brings up no keyboard over the screen. */
export const hasMouse = () => Boolean(globalThis.matchMedia?.('(pointer: fine)').matches);
