/* global __dirname */
const path = require("node:path")

const { getDefaultConfig } = require("expo/metro-config")

const phoneConfig = require("../metro.config.cjs")

const config = getDefaultConfig(__dirname)
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions
// The screens live outside this project, in ../app.
config.watchFolders = [path.resolve(__dirname, "..")]

module.exports = config
