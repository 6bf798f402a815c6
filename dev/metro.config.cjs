/* global __dirname */
const path = require("node:path")

const { getDefaultConfig } = require("expo/metro-config")

const config = getDefaultConfig(__dirname)
// The screens live outside this project, in ../app.
config.watchFolders = [path.resolve(__dirname, "..")]

module.exports = config
