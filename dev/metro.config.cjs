const {getDefaultConfig} = require('expo/metro-config');
const express = require('express');
const servePages = require('./scripts/servePages.cjs');

const config = getDefaultConfig(__dirname);

// The engine and map pages come from the app's own origin, as they do from its bundle on a phone.
config.server.enhanceMiddleware = metro => express().use(servePages).use(metro);

module.exports = config;
