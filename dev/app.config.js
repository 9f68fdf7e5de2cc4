const appConfig = require('../app.json');

// Asset paths in app.json are relative to the repository root, one level above this project root.
module.exports = JSON.parse(JSON.stringify(appConfig).replaceAll('"./assets/', '"../assets/'));
