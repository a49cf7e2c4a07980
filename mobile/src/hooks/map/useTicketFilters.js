import { useMemo, useState } from 'react';
import { isAssignee } from '@domain/roles';
import { isOpen } from '@domain/statuses';

/** Site Map's filters. `chosen` holds statuses and 'open', which add up, and 'mine', which narrows them. */
export function useTicketFilters(tickets, userId) {
  const [chosen, setChosen] = useState([]);

  const { shown, counts } = useMemo(() => {
    const statuses = chosen.filter((key) => key !== 'mine');
    const mine = tickets.filter((ticket) => isAssignee(ticket, { userId }));
    const pool = chosen.includes('mine') ? mine : tickets;
    const counts = { mine: mine.length, open: pool.filter(isOpen).length };
    for (const { status } of pool) counts[status] = (counts[status] ?? 0) + 1;
    const isChosen = (ticket) => statuses.includes(ticket.status) || (statuses.includes('open') && isOpen(ticket));
    return { counts, shown: statuses.length ? pool.filter(isChosen) : pool };
  }, [tickets, userId, chosen]);

  return {
    chosen,
    shown,
    counts,
    toggle: (key) => setChosen(chosen.includes(key) ? chosen.filter((other) => other !== key) : [...chosen, key]),
    clear: () => setChosen([]),
  };
}
