const fs = require('node:fs');

module.exports = function removePrebuild() {
  fs.rmSync(process.env.PREBUILD_DIRECTORY, { recursive: true });
};
