import {Navigate, Outlet, useLocation} from 'react-router-dom';
import {SWRConfig} from 'swr';
import {useSession} from '../context/SessionContext.jsx';

// What a moderator loaded is cached here, and so is gone when they sign out.
const CACHE = {provider: () => new Map(), shouldRetryOnError: false};

export default function GuardedRoute() {
  const {token} = useSession();
  const location = useLocation();
  if (!token) return <Navigate to="/sign-in" state={{from: location}} replace />;
  return (
    <SWRConfig value={CACHE}>
      <Outlet />
    </SWRConfig>
  );
}
