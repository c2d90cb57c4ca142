// Expo loads config plugins as plain CommonJS.
const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications always adds the push entitlement, which local reminders do not need. List this before it: the first plugin has the last word. */
module.exports = (config) =>
  withEntitlementsPlist(config, (project) => {
    delete project.modResults['aps-environment'];
    return project;
  });
