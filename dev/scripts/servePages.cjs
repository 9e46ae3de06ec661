const {join} = require('node:path');
const express = require('express');

const built = path =>
  express.static(join(__dirname, '../../Application', path), {fallthrough: false});

/** Serves the built engine and map pages under /pages. */
module.exports = express
  .Router()
  .use('/pages/engine', built('Engine/dist/engine'))
  .use('/pages/map', built('Map/dist/map'));
