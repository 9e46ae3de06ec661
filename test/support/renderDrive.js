// Runs in Chromium, for driveFiles.js. Each function resolves to a file's bytes in base64.
import {BufferTarget, CanvasSource, MovOutputFormat, Mp4OutputFormat, Output} from 'mediabunny';
import {drawDrive} from '../../dev/drive/drawDrive.js';

const BITS_PER_PIXEL = 0.2;

export async function renderVideo({scenario, seconds, width, height, fps, container}) {
  const canvas = new OffscreenCanvas(width, height);
  const ctx = canvas.getContext('2d', {alpha: false, willReadFrequently: true});
  const format = container === 'mov' ? new MovOutputFormat() : new Mp4OutputFormat();
  const output = new Output({format, target: new BufferTarget()});
  const bitrate = Math.round(BITS_PER_PIXEL * width * height * fps);
  const source = new CanvasSource(canvas, {codec: 'avc', bitrate, keyFrameInterval: 1});
  output.addVideoTrack(source, {frameRate: fps});
  await output.start();
  for (let frame = 0; frame < Math.round(seconds * fps); frame++) {
    drawDrive(ctx, {scenario, sec: frame / fps, width, height});
    await source.add(frame / fps, 1 / fps);
  }
  await output.finalize();
  return new Uint8Array(output.target.buffer).toBase64();
}

export async function renderPhoto(view) {
  const canvas = new OffscreenCanvas(view.width, view.height);
  drawDrive(canvas.getContext('2d', {willReadFrequently: true}), view);
  const photo = await canvas.convertToBlob({type: 'image/jpeg', quality: 0.92});
  return new Uint8Array(await photo.arrayBuffer()).toBase64();
}
