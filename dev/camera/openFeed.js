import {drawDrive} from '../drive/drawDrive';
import {SCENARIOS} from '../drive/scenarios';
import {files} from '../services/files';
import {FEED_FILE_URI} from './cameraControls';

const [LONG_SIDE, SHORT_SIDE] = [1280, 720];

function openDrive({scenario, upright}) {
  const size = upright
    ? {width: SHORT_SIDE, height: LONG_SIDE}
    : {width: LONG_SIDE, height: SHORT_SIDE};
  const openedAt = Date.now();
  return {
    ...size,
    draw(ctx, {frozen}) {
      const sec = frozen ? 0 : (Date.now() - openedAt) / 1000;
      drawDrive(ctx, {scenario: SCENARIOS[scenario], sec, ...size});
    },
    close() {},
  };
}

async function play(source) {
  const video = Object.assign(document.createElement('video'), {muted: true, loop: true}, source);
  await video.play();
  const scale = Math.min(1, LONG_SIDE / Math.max(video.videoWidth, video.videoHeight));
  const [width, height] = [video.videoWidth, video.videoHeight].map(
    side => 2 * Math.round((side * scale) / 2),
  );
  return {
    width,
    height,
    draw(ctx, {frozen}) {
      if (frozen !== video.paused) video[frozen ? 'pause' : 'play']();
      ctx.drawImage(video, 0, 0, width, height);
    },
    close() {
      video.pause();
      video.srcObject?.getTracks().forEach(track => track.stop());
    },
  };
}

const FEEDS = {
  drive: openDrive,
  file: async () => play({src: await files.displayUri(FEED_FILE_URI)}),
  webcam: async () =>
    play({srcObject: await navigator.mediaDevices.getUserMedia({video: {width: LONG_SIDE}})}),
};

/** Resolves to {width, height, draw(ctx, {frozen}), close()}. */
export const openFeed = async ({feed, ...options}) => FEEDS[feed](options);
