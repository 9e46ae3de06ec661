/** Other people's work that ships inside the app, by the key of what it does. */
export const CREDITS = {
  models: [
    {use: 'plates', name: 'PP-OCRv4 (PaddlePaddle)', licence: 'Apache-2.0'},
    {use: 'objects', name: 'NanoDet (RangiLyu)', licence: 'Apache-2.0'},
    {use: 'faces', name: 'FaceBoxes (TropComplique)', licence: 'MIT'},
    {use: 'faces', name: 'BlazeFace (Google MediaPipe)', licence: 'Apache-2.0'},
  ],
  map: [
    {use: 'streets', name: '© OpenStreetMap contributors', licence: 'ODbL 1.0'},
    {use: 'land', name: 'Natural Earth', licence: 'Public domain'},
    {use: 'mapStyle', name: 'Protomaps Basemaps', licence: 'BSD-3-Clause'},
  ],
  software: [
    {use: 'app', name: 'React Native, Expo', licence: 'MIT'},
    {use: 'runtime', name: 'ONNX Runtime', licence: 'MIT'},
    {use: 'video', name: 'Mediabunny', licence: 'MPL-2.0'},
    {use: 'heic', name: 'libheif, libde265', licence: 'LGPL-3.0'},
    {use: 'photos', name: 'jpeg-js, image-meta', licence: 'BSD-3-Clause, MIT'},
    {use: 'mapDrawing', name: 'MapLibre GL JS, PMTiles', licence: 'BSD-3-Clause'},
    {use: 'icons', name: 'Font Awesome Free', licence: 'CC BY 4.0, OFL 1.1'},
  ],
};
