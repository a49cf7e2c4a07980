import { createContext, useContext, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import {
  requestCode,
  restoreSession,
  session,
  setServerUrl,
  signOut,
  updateProfile,
  verifyCode,
} from '@/services/session/session';

const ACTIONS = { setServerUrl, requestCode, verifyCode, updateProfile, signOut };

const SessionContext = createContext(null);

export function SessionProvider({ children }) {
  const { status, user, expiredEmail, serverUrl } = useSyncExternalStore(session.subscribe, session.get);
  const [fault, setFault] = useState(null);

  useEffect(() => {
    restoreSession().catch(setFault);
  }, []);

  const value = useMemo(
    () => ({ status, user, expiredEmail, serverUrl, ...ACTIONS }),
    [status, user, expiredEmail, serverUrl],
  );
  if (fault) throw fault;
  return <SessionContext value={value}>{children}</SessionContext>;
}

export const useSession = () => useContext(SessionContext);
