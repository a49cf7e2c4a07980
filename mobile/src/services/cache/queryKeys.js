const ofProject =
  (name) =>
  (projectId, ...rest) => ['project', projectId, name, ...rest];

/** Keys that start ['project', id] are refetched when the project changes. Tickets follow the change feed instead. */
export const queryKeys = {
  projects: ['projects'],
  alerts: ['alerts'],
  allTickets: ['tickets'],
  tickets: (projectId) => ['tickets', projectId],
  allDetails: ['ticket'],
  ticket: (ticketId) => ['ticket', ticketId],
  allProjects: ['project'],
  project: (projectId) => ['project', projectId],
  people: ofProject('people'),
  plans: ofProject('plans'),
  members: ofProject('members'),
  emails: ofProject('emails'),
  email: ofProject('email'),
  assistant: ofProject('assistant'),
};
