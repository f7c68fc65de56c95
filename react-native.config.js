const path = require('node:path');

module.exports = {
  assets: ['./src/assets/fonts'],
  dependencies: {
    'store-billing': {root: path.join(__dirname, 'modules/store-billing')},
  },
};
