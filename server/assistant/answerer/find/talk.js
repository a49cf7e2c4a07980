// Words that are left in a question but are only its manner of speaking.
const isTradeWord = ({ topics, trades }) => topics.length + trades.length > 0;

/** Could narrow a list of tickets, as "lingering" could not. */
const narrowsTickets = (term) =>
  (term.isThing || term.isFault || isTradeWord(term)) && (!term.isChatter || term.isName);

const isTalk = (term) => term.isVague || (!term.isFault && !isTradeWord(term) && (term.isChatter || !term.isThing));

const namesWork = (term) =>
  term.isFault ||
  term.isReference ||
  term.isName ||
  (term.isAspect && isTradeWord(term)) ||
  (term.isThing && (isTradeWord(term) || term.followsPreposition));

export function withoutTalk(question) {
  const { terms, namesTickets, conditions, wantsCount, asksFact } = question;
  if (namesTickets && (conditions.length > 0 || wantsCount))
    return { ...question, terms: terms.filter(narrowsTickets) };
  if (asksFact) return question;
  // "I am walking the site, what should I look at?"
  if (question.wantsAttention && !terms.some(namesWork)) return { ...question, terms: [] };
  const wantsList = conditions.length > 0 && (question.asksWhich || wantsCount || question.personIds.length > 0);
  return wantsList && terms.every(isTalk) ? { ...question, terms: [] } : question;
}
