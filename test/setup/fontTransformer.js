const {pathToFileURL} = require('node:url');

/** Turns a font asset into a source that points at the real file. */
module.exports = {
  process: (_, file) => ({
    code: `module.exports = ${JSON.stringify({uri: pathToFileURL(file).href})};`,
  }),
};
