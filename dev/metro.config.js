// The Expo dev server calls Promise.withResolvers, which Node 20 lacks.
require('core-js/actual/promise/with-resolvers');

module.exports = require('../metro.base')(__dirname);
