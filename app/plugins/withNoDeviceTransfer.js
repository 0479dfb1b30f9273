const { withAndroidFiles, withApplicationAttribute } = require('./androidResources');

const EVERYTHING = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('\n    ');

const RULES = `<data-extraction-rules>
  <cloud-backup>
    ${EVERYTHING}
  </cloud-backup>
  <device-transfer>
    ${EVERYTHING}
  </device-transfer>
</data-extraction-rules>
`;

/** From Android 12, `allowBackup: false` no longer keeps the token and drafts from being copied to a new phone. */
module.exports = (config) =>
  withApplicationAttribute(
    withAndroidFiles(config, { 'main/res/xml/no_device_transfer.xml': RULES }),
    'android:dataExtractionRules',
    '@xml/no_device_transfer',
  );
