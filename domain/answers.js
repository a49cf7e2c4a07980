/** Why a language model's answer was not used. */
export const MODEL_PROBLEMS = {
  slow: 'The language model took too long.',
  unreachable: 'The language model could not be reached.',
  refused: 'The language model refused the question.',
  cut_off: "The language model's answer was cut off.",
  unsupported: "The language model's answer did not match the sources.",
};

/** The most that ASSISTANT_TIMEOUT can be, so that the app knows how long an answer may take. */
export const LONGEST_MODEL_SECONDS = 120;
