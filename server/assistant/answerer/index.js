import { compose } from './compose/index.js';
import { find } from './find/index.js';
import { matchPeople, matchTerm } from './find/matching.js';
import { weighAsFitted } from './find/odds.js';
import { coverageOf } from './find/ranking.js';
import { createCalendar } from './language/calendar.js';
import { memoOf } from './read/follow-up.js';
import { readQuestion } from './read/index.js';
import { Project } from './records/project.js';

const idsOf = (citations, type) => citations.filter((citation) => citation.type === type).map(({ id }) => id);

/** Answers questions about one project from its tickets and emails. It touches no database and no network. */
export function createAnswerer({ weigh = weighAsFitted } = {}) {
  const project = new Project();
  return {
    /** Adds or replaces { tickets, emails, people } and the project's { name }, and forgets { removedEmailIds }. */
    update: (changes) => project.update(changes),

    /** Pass the last answer's `memo` as `previous`, so that follow-ups are understood. */
    answer(text, { now = new Date(), timeZone = 'UTC', previous } = {}) {
      const context = { project, calendar: createCalendar(now, timeZone), previous, weigh };
      const finding = find(readQuestion(text, context), context);
      const { citations, ...note } = compose(finding, context);
      const sourceTicketIds = idsOf(citations, 'ticket');
      const memo = memoOf(finding.question, {
        citedNumbers: sourceTicketIds.map((id) => project.tickets.records.get(id).number),
        isParticular: ['tickets', 'answer'].includes(finding.kind) || Boolean(finding.question.within),
        ledByEmail: citations[0]?.type === 'email',
      });
      return { ...note, citations, sourceTicketIds, sourceEmailIds: idsOf(citations, 'email'), memo };
    },

    /** The ids of the emails that bear on a question, best first. */
    rankEmails(text) {
      const { terms, personIds } = readQuestion(text, { project, calendar: createCalendar(new Date(), 'UTC') });
      const matches = terms.map((term) => matchTerm(term, project));
      if (personIds.length > 0) matches.push(matchPeople(personIds, project));
      return [...coverageOf(matches)]
        .filter(([record]) => record.type === 'email')
        .sort(([a, first], [b, second]) => second - first || b.at - a.at)
        .map(([email]) => email.id);
    },
  };
}
