const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications adds the push entitlement, though reminders are local. List this first: it must run last. */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitled) => {
    delete entitled.modResults['aps-environment'];
    return entitled;
  });
