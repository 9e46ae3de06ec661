import FileImage from '../Common/FileImage';
import ServerImage from '../Parking/ServerImage';

/** A submission's photo, from the phone if it is there and else from the server. */
export default function DraftImage({photo, style}) {
  const uri = photo?.uri ?? photo?.sourceUri;
  return uri ? (
    <FileImage uri={uri} style={style} />
  ) : (
    <ServerImage path={photo?.thumbUrl} style={style} />
  );
}
