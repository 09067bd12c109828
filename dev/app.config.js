// The production config, with its paths made relative to this directory.
const productionConfig = JSON.stringify(require('../app.json').expo);

module.exports = JSON.parse(productionConfig.replaceAll('"./', '"../'));
