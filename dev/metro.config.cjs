const release = require("../metro.config.cjs");

module.exports = { ...release, projectRoot: __dirname, watchFolders: [release.projectRoot] };
