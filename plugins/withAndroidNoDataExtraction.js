const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { withAndroidXmlFile } = require('./withAndroidXmlFile');

const RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** On Android 12 and later, `allowBackup="false"` does not disable device-to-device transfer. */
module.exports = function withAndroidNoDataExtraction(config) {
  const rules = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
  const configWithRules = withAndroidXmlFile(config, `main/res/xml/${RESOURCE_NAME}.xml`, {
    'data-extraction-rules': { 'cloud-backup': rules, 'device-transfer': rules },
  });

  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
};
