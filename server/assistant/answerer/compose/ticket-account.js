// One ticket told in full.
import { CONDITIONS } from '../find/conditions.js';
import { bestPassage, excerpt } from './passages.js';
import { holderOf, howItStands, latestNote, noteLine } from './ticket-lines.js';
import { verdictOn } from './verdict.js';
import { capitalise, paragraphs, section, shorten } from './writer.js';

/** A ticket's story: what was asked for, then its notes in order. `key` was quoted already, so it only keeps its place. */
function story(ticket, key, focus, writer) {
  const { steps, quoteLength } = writer.room;
  const told = [
    ...new Set([
      ...ticket.notes,
      ...ticket.moves.filter(({ action }) => ['reassign', 'accept', 'complete', 'cancel'].includes(action)),
    ]),
  ]
    .sort((a, b) => a.at - b.at)
    .filter((step, _, all) => step !== key || all.length > 1)
    .slice(-steps)
    .map((step) => (step === key ? { ...step, text: null } : step));
  const description = ticket.passages.find((passage) => passage.isDescription && passage !== key);
  const raised =
    description &&
    noteLine(ticket, { ...description, text: excerpt([description], focus, 2 * quoteLength) }, writer, 2 * quoteLength);
  return [raised, ...told.map((step) => noteLine(ticket, step, writer, 1.5 * quoteLength))].filter(Boolean);
}

/** Leads with what was asked: who has the ticket, whether they have seen it, if it is done, or else where it stands. */
function headOf(ticket, key, question, { asksWho, asksWhoRaised, asksIfSeen, isDoubtful }, writer) {
  const title = `${writer.link(ticket)} ${shorten(ticket.title, 100)}`;
  const [stands, holder] = [howItStands(ticket, writer), holderOf(ticket, writer)];
  if (asksIfSeen && (ticket.isSeen || ticket.isUnseen)) {
    return `**${capitalise(holder)} has ${ticket.isSeen ? 'seen it' : 'not seen it yet'}.** ${title} ${stands}.`;
  }
  if (asksWhoRaised)
    return `**${capitalise(writer.name(ticket.creatorId))} raised it on ${writer.date(ticket.createdAt)}.** ${title} ${stands} (${holder}).`;
  if (asksWho) return `**It is with ${holder}.** ${title} ${stands}.`;
  const held = key?.by === ticket.assigneeId && !ticket.assigneeRemoved ? '' : ` (${holder})`;
  const verdict = !isDoubtful && verdictOn([ticket], question);
  return verdict ? `**${verdict}** ${title} ${stands}${held}.` : `**${title}** ${stands}${held}.`;
}

export function ticketAccount(ticket, question, focus, writer) {
  const key = keyNote(ticket, question, focus);
  const head = headOf(ticket, key, question, focus, writer);
  const length = 2 * writer.room.quoteLength;
  const quoted = key && { ...key, text: key.text && excerpt([key], focus, length) };
  const keyLine = key && noteLine(ticket, quoted, writer, length, { followsState: !question.asksFact });
  return paragraphs(keyLine ? `${head} ${keyLine}` : head, section(null, story(ticket, key, focus, writer)));
}

/** "Why was it reopened?" is answered by that move's reason; anything else by the closest or the latest note. */
function keyNote(ticket, question, focus) {
  const actions = question.conditions.flatMap(({ name }) => CONDITIONS[name].actions ?? []);
  const move = ticket.moves.findLast(({ action, text }) => text && actions.includes(action));
  if (!question.asksFact) return latestNote(ticket);
  return move ?? (focus.matches.length ? bestPassage(ticket, focus) : latestNote(ticket));
}
