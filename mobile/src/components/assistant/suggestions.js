export const SUGGESTIONS = [
  'How is the project doing?',
  "What's overdue?",
  "What's waiting for review?",
  'What changed this week?',
  'Which urgent tickets are open?',
];

/** Two that were not among the last few questions. */
export function suggestionsAfter(exchanges) {
  const recent = exchanges.slice(-3).map(({ question }) => question);
  return SUGGESTIONS.filter((question) => !recent.includes(question)).slice(0, 2);
}
