const {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  backgroundColor,
} = require('../app.config');

// Native binaries are built from the repository root, so their icons and plugins are not needed here.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  platforms: ['ios', 'android', 'web'],
};
