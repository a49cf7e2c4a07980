import { keepPreviousData, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useOnline } from '@/hooks/useOnline';
import { useServerWrite } from '@/hooks/useServerWrite';
import { api } from '@/services/api';
import { pagedQuery } from '@/services/cache/pagedQuery';
import { queryKeys } from '@/services/cache/queryKeys';
import { describeError } from '@/services/errors';

const TYPING_PAUSE_MS = 250;

const allRows = ({ pages }) => pages.flatMap((page) => page.items);

function useAfterPause(text) {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return text && settled;
}

/** Newest first, each with a `preview`. The plain list is kept for offline; searches are not. */
export function useEmails(projectId, search) {
  const online = useOnline();
  const q = useAfterPause(search.trim());
  return useInfiniteQuery({
    ...pagedQuery(queryKeys.emails(projectId, q), `/projects/${projectId}/emails`, { brief: true, q: q || undefined }),
    select: allRows,
    placeholderData: online ? keepPreviousData : undefined,
    ...(q && { gcTime: 0 }),
  });
}

/** `data` is null once the email is deleted, which also takes its text off this phone. */
export function useEmail(projectId, emailId) {
  async function queryFn() {
    try {
      return (await api.get(`/emails/${emailId}`)).data;
    } catch (error) {
      if (describeError(error).status === 404) return null;
      throw error;
    }
  }
  return useQuery({ queryKey: queryKeys.email(projectId, emailId), queryFn });
}

export function useEmailWrites(projectId) {
  const queryClient = useQueryClient();
  const invalidates = [queryKeys.emails(projectId)];

  const post = async (fields) => (await api.post(`/projects/${projectId}/emails`, fields)).data;

  async function deleteEmail(emailId) {
    await api.delete(`/emails/${emailId}`);
    queryClient.setQueryData(queryKeys.email(projectId, emailId), null);
    queryClient.resetQueries({ queryKey: queryKeys.assistant(projectId) });
  }

  return {
    paste: useServerWrite(post, { invalidates, purpose: 'add an email' }),
    remove: useServerWrite(deleteEmail, { invalidates, purpose: 'delete an email' }),
  };
}
