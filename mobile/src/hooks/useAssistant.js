import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { LONGEST_MODEL_SECONDS } from '@domain/answers';
import { api } from '@/services/api';
import { pagedQuery } from '@/services/cache/pagedQuery';
import { queryKeys } from '@/services/cache/queryKeys';
import { describeError } from '@/services/errors';
import { keyed } from '@/services/http/client';
import { newId } from '@/services/newId';
import { useServerWrite } from './useServerWrite';

const MESSAGES_PER_PAGE = 20;
// A question may wait for a big project's index to be built, and then for the model.
const LONGEST_INDEXING_SECONDS = 120;
const PATIENCE_MS = (LONGEST_INDEXING_SECONDS + LONGEST_MODEL_SECONDS) * 1000;

/** Oldest first. The server lists newest first, so each answer comes just before its question. */
function toExchanges({ pages }) {
  // A new answer pushes the oldest out at once. Left to the refetch, that would move the answer while it is being read.
  const messages = pages.flatMap((page) => page.items).slice(0, pages.length * MESSAGES_PER_PAGE);
  return messages
    .flatMap((answer, index) => (answer.role === 'assistant' ? { question: messages[index + 1]?.text, answer } : []))
    .reverse();
}

function withExchange({ pages: [first, ...rest], pageParams }, question, answer) {
  if (first.items.some(({ id }) => id === answer.id)) return undefined;
  const items = [answer, { role: 'user', text: question }, ...first.items];
  return { pages: [{ ...first, items }, ...rest], pageParams };
}

/** `history.data` holds `{ question, answer }` pairs. `unanswered` is the question under way, or the one that failed. */
export function useAssistant(projectId) {
  const queryClient = useQueryClient();
  const queryKey = queryKeys.assistant(projectId);
  const path = `/projects/${projectId}/assistant`;
  const history = useInfiniteQuery({
    ...pagedQuery(queryKey, path, { limit: MESSAGES_PER_PAGE }),
    select: toExchanges,
  });

  async function post({ question, key }) {
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    const { data: answer } = await api.post(
      path,
      { question, timeZone },
      { headers: keyed(key), timeout: PATIENCE_MS },
    );
    await queryClient.cancelQueries({ queryKey });
    const shown = queryClient.setQueryData(queryKey, (known) => known && withExchange(known, question, answer));
    const refetched = queryClient.invalidateQueries({ queryKey });
    if (!shown) await refetched;
  }

  const { mutate, variables, isPending, error } = useServerWrite(post, { purpose: 'ask' });
  return {
    history,
    unanswered:
      isPending || error ? { question: variables.question, failure: error && describeError(error).message } : null,
    isAsking: isPending,
    ask: (question) => mutate({ question, key: newId() }),
    // The same key, since the first try may have been answered and stored.
    retry: () => mutate(variables),
  };
}
