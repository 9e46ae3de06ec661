import useSWR, {useSWRConfig} from 'swr';
import {useSession} from '../context/SessionContext.jsx';

export function useApi(path, params, options) {
  const {client} = useSession();
  return useSWR([path, params], () => client.get(path, {params}), options);
}

/** Returns a function that reloads everything on screen. */
export function useReload() {
  const {mutate} = useSWRConfig();
  return () => mutate(() => true);
}

export const useBacklog = () => useApi('/backlog', undefined, {refreshInterval: 30_000});
