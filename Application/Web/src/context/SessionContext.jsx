import {createContext, useContext, useEffect, useMemo, useState} from 'react';
import {createClient} from '../api/moderationClient.js';

const STORAGE_KEY = 'kerbsight.moderator.v1';
const Session = createContext(null);

const stored = () => JSON.parse(localStorage.getItem(STORAGE_KEY)) ?? {};

export const useSession = () => useContext(Session);

export function SessionProvider({children}) {
  const [session, setSession] = useState(stored);

  useEffect(() => {
    const followOtherTabs = () => setSession(stored());
    window.addEventListener('storage', followOtherTabs);
    return () => window.removeEventListener('storage', followOtherTabs);
  }, []);

  const value = useMemo(() => {
    function end(expired) {
      localStorage.removeItem(STORAGE_KEY);
      setSession({expired});
    }
    const client = createClient(session.token, () => end(true));
    return {
      ...session,
      client,
      signOut: () => end(false),
      async signIn(account) {
        const opened = await client.post('/session', account);
        localStorage.setItem(STORAGE_KEY, JSON.stringify(opened));
        setSession(opened);
      },
    };
  }, [session]);

  return <Session value={value}>{children}</Session>;
}
