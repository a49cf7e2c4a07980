export const SUGGESTIONS = [
  'How is the project doing?',
  "What's overdue?",
  "What's waiting for review?",
  'What changed this week?',
  'Which urgent tickets are open?',
];
