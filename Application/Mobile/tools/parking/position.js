import {codedError} from '../codedError';

/** The phone's position, when the user asks for it. Rejects with `locationOff` if access is refused. */
export async function findMe({permissions, location}) {
  if (!(await permissions.request('location'))) throw codedError('locationOff');
  const {lat, lng} = await location.current();
  return {lat, lng};
}
