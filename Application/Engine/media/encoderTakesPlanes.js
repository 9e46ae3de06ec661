const [WIDTH, HEIGHT] = [320, 240];

async function tryOneFrame() {
  let chunks = 0;
  const encoder = new VideoEncoder({output: () => chunks++, error() {}});
  const frame = new VideoFrame(new Uint8Array(1.5 * WIDTH * HEIGHT), {
    format: 'I420',
    codedWidth: WIDTH,
    codedHeight: HEIGHT,
    timestamp: 0,
  });
  encoder.configure({codec: 'avc1.42001f', width: WIDTH, height: HEIGHT});
  encoder.encode(frame);
  frame.close();
  await encoder.flush();
  encoder.close();
  return chunks === 1;
}

let answer;

/**
 * Whether frames built from planes may be encoded. WebKitGTK holds each one back until the next
 * arrives, which would shift every timestamp and lose the last frame.
 */
export const encoderTakesPlanes = () => (answer ??= tryOneFrame().catch(() => false));
