const { exportApp } = require('./export-app');

// A development build, because only that logs React's warnings.
module.exports = () => exportApp(['--dev', '--no-minify']);
