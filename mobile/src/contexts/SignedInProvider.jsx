import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { openSignedInData } from '@/services/signedInData';
import { PersonalDataContext } from './PersonalDataContext';
import { useSession } from './SessionContext';

/** Draws its children once this person's stored data is read, so that no screen starts empty. */
export default function SignedInProvider({ children }) {
  const userId = useSession().user.id;
  const [{ data, fault }, setOpened] = useState({});

  useEffect(() => {
    let isWanted = true;
    const opening = openSignedInData().then(
      (opened) => {
        if (isWanted) {
          opened.start();
          setOpened({ data: opened });
        }
        return opened;
      },
      (error) => setOpened({ fault: error }),
    );
    return () => {
      isWanted = false;
      opening.then((opened) => opened?.close());
    };
  }, [userId]);

  if (fault) throw fault;
  if (data?.userId !== userId) return null;
  return (
    <PersonalDataContext value={data}>
      <QueryClientProvider client={data.queryClient}>{children}</QueryClientProvider>
    </PersonalDataContext>
  );
}
