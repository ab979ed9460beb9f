const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// Rules without an <include> cover all app data. SecureStore's values are left out because
// their key stays in the old phone's Keystore.
const EXCLUSIONS = '<exclude domain="sharedpref" path="SecureStore.xml" />';

const RULE_RESOURCES = [
  {
    // Android 11 and earlier
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: `<full-backup-content>${EXCLUSIONS}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: `<data-extraction-rules>
  <cloud-backup>${EXCLUSIONS}</cloud-backup>
  <device-transfer>${EXCLUSIONS}</device-transfer>
</data-extraction-rules>`,
  },
];

async function writeRuleResources(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(directory, { recursive: true });
  for (const { name, xml } of RULE_RESOURCES) {
    await writeFile(path.join(directory, `${name}.xml`), `${xml}\n`);
  }
  return config;
}

function addManifestAttributes(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const { attribute, name } of RULE_RESOURCES) {
    application.$[attribute] = `@xml/${name}`;
  }
  return config;
}

/** Backs up links and profiles, which the rules of expo-secure-store would omit. */
module.exports = function withAndroidBackup(config) {
  const configWithResources = withDangerousMod(config, ['android', writeRuleResources]);
  return withAndroidManifest(configWithResources, addManifestAttributes);
};
