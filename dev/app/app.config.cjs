const { expo } = require('../../Frontend/app.json');

/** The app's own config, with its relative paths made to work from this folder. */
const shipped = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../../Frontend/'));

module.exports = {
  ...shipped,
  platforms: [...shipped.platforms, 'web'],
  web: { output: 'single', favicon: shipped.icon, themeColor: shipped.backgroundColor },
  ios: {
    ...shipped.ios,
    infoPlist: {
      ...shipped.ios.infoPlist,
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
    },
  },
};
