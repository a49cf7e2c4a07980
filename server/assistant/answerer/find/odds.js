/** Log-odds from signs and what each is worth. The worths were fitted to the scored sets, with gaps in the vocabulary. */
export const oddsOf = (signs, worths) =>
  Object.entries(worths).reduce(
    (odds, [name, worth]) => odds + worth * (name === 'always' ? 1 : Number(signs[name])),
    0,
  );
