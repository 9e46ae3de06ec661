import {clips, recordings} from '../tools/libraryStore';
import OpenClip from './ClipDetail/OpenClip';
import useLeaveWhen from './Common/useLeaveWhen';

export default function ClipDetail({route}) {
  const clip = clips.use(table => table.byId[route.params.clipId]);
  const recording = recordings.use(table => table.byId[clip?.recordingId]);
  useLeaveWhen(!recording);
  return recording ? <OpenClip key={clip.id} clip={clip} recording={recording} /> : null;
}
