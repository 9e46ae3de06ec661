import {useOwnSpots} from '../../tools/contribute/ownSpots';
import FileImage from '../Common/FileImage';
import ServerImage from '../Parking/ServerImage';

/** A submission's photo, from the phone if it is there and else from the server. */
export default function DraftImage({photo = {}, style}) {
  // The address that a draft noted expires, so the latest one is preferred.
  const latest = useOwnSpots(({spots}) =>
    spots?.flatMap(spot => spot.photos).find(({id}) => id === photo.id),
  );
  const uri = photo.uri ?? photo.sourceUri;
  return uri ? (
    <FileImage uri={uri} style={style} />
  ) : (
    <ServerImage path={(latest ?? photo).thumbUrl} style={style} />
  );
}
