// Words that are left in a question but are only its manner of speaking.
const isTradeWord = ({ topics, trades }) => topics.length + trades.length > 0;

/** Could narrow a list of tickets, as "lingering" could not. */
const narrowsTickets = (term) =>
  (term.isThing || term.isFault || isTradeWord(term)) && (!term.isChatter || term.isName);

const isTalk = (term) => term.isVague || (!term.isFault && !isTradeWord(term) && (term.isChatter || !term.isThing));

/** "The short version", "the mayor asked": talk that leads up to a subject. */
const isFraming = (terms) =>
  terms.every((term) => !term.trades.length && !term.isReference) &&
  (terms.at(-1).isChatter || (terms.at(-1).isVague && terms.every((term) => term.isVague || term.isPerson)));

export function withoutTalk(question) {
  const { terms, namesTickets, conditions, wantsCount, asksFact } = question;
  if (namesTickets && (conditions.length > 0 || wantsCount))
    return { ...question, terms: terms.filter(narrowsTickets) };
  if (asksFact) return question;
  const wantsList = conditions.length > 0 && (question.asksWhich || wantsCount || question.personIds.length > 0);
  if (wantsList && terms.every(isTalk)) return { ...question, terms: [] };
  const start = terms.findIndex((term, index) => index > 0 && term.followsPreposition);
  const isFramed = start > 0 && terms[start].topics.length > 0 && isFraming(terms.slice(0, start));
  return isFramed ? { ...question, asksStanding: true, terms: terms.slice(start) } : question;
}
