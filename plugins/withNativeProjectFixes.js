const { withEntitlementsPlist, withInfoPlist } = require("expo/config-plugins");

/** expo-notifications always adds the push entitlement. The app has only local notifications. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
}

/** react-native-cloud-storage names the directory in the Files app after the slug. */
function withCloudContainerName(config) {
  return withInfoPlist(config, (modConfig) => {
    for (const container of Object.values(modConfig.modResults.NSUbiquitousContainers)) {
      container.NSUbiquitousContainerName = config.name;
    }
    return modConfig;
  });
}

module.exports = (config) => withCloudContainerName(withoutPushEntitlement(config));
