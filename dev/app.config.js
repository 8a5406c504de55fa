const { expo } = require('../app.json');

// The native plugins are left out: their paths are relative to the project root.
module.exports = {
  ...expo,
  platforms: ['web'],
  plugins: [['expo-router', { sitemap: false }]],
  web: { output: 'single', favicon: '../build/app/identity/favicon.png' },
};
