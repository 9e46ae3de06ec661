import {openVideo} from '../media/openVideo.js';
import {scanTracks} from '../tracking/scan.js';

export default async function scanVideo({uri, ...params}, job) {
  const video = await openVideo(uri, job);
  try {
    const {width, height, durationSec} = video;
    return {width, height, durationSec, tracks: await scanTracks(video, params, job)};
  } finally {
    video.close();
  }
}
