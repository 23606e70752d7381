const { withEntitlementsPlist } = require('expo/config-plugins');

/** Reminders are local notifications, which need no push entitlement. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
