import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { queryKeys } from '@/services/cache/queryKeys';
import { importFile, isUnderWay } from '@/services/emails/importFile';

/** Imports files one after another. `files` gives each one's `state`, `progress` and `message`. */
export function useEmailImport() {
  const queryClient = useQueryClient();
  const [batch, setBatch] = useState({ files: [] });
  const isStopped = useRef(false);

  async function run(projectId, files) {
    isStopped.current = false;
    setBatch({ projectId, files });
    for (const file of files.filter(isUnderWay)) {
      const update = (changes) =>
        setBatch((now) => ({
          ...now,
          files: now.files.map((one) => (one.uri === file.uri ? { ...one, ...changes } : one)),
        }));
      update({ state: 'sending', progress: 0 });
      update(
        isStopped.current
          ? { state: 'interrupted' }
          : await importFile(projectId, file, (progress) => update({ progress })),
      );
    }
    queryClient.invalidateQueries({ queryKey: queryKeys.emails(projectId) });
  }

  const waiting = (file) => ({ ...file, state: 'waiting', message: null });
  const { projectId, files } = batch;
  return {
    files,
    isRunning: files.some(isUnderWay),
    start: (intoProjectId, chosen) => run(intoProjectId, chosen.map(waiting)),
    retry: () =>
      run(
        projectId,
        files.map((file) => (file.state === 'interrupted' ? waiting(file) : file)),
      ),
    stop: () => (isStopped.current = true),
    clear: () => setBatch({ files: [] }),
  };
}
