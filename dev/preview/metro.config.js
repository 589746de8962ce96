module.exports = require('../createDevMetroConfig')(__dirname);
