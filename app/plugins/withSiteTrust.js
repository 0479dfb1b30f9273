const { X509Certificate } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { withAndroidFiles, withApplicationAttribute } = require('./androidResources');

const PEM_CERTIFICATE = /-----BEGIN CERTIFICATE-----[^-]+-----END CERTIFICATE-----/g;

/** The certificates of a PEM or DER file and nothing else: Android accepts no other text, and a key must not ship. */
function certificatesIn(file) {
  try {
    const bytes = readFileSync(file);
    const encoded = String(bytes).match(PEM_CERTIFICATE) ?? [bytes];
    return encoded.map((certificate) => new X509Certificate(certificate).toString()).join('');
  } catch (cause) {
    throw new Error(`SITE_CA_FILE must name a certificate in PEM or DER form: ${cause.message}`, { cause });
  }
}

const policy = ({ cleartext, authorities }) => `<network-security-config>
  <base-config cleartextTrafficPermitted="${cleartext}">
    <trust-anchors>
      ${authorities.map((source) => `<certificates src="${source}" />`).join('\n      ')}
    </trust-anchors>
  </base-config>
</network-security-config>
`;

/** Android trusts the authority in SITE_CA_FILE beside the public ones, and plain HTTP only in development. */
module.exports = (config) => {
  const file = process.env.SITE_CA_FILE;
  const authorities = file ? ['system', '@raw/site_ca'] : ['system'];
  const files = {
    ...(file && { 'main/res/raw/site_ca.pem': certificatesIn(file) }),
    'main/res/xml/site_trust.xml': policy({ cleartext: false, authorities }),
    // A policy overrides the manifest's usesCleartextTraffic, by which a development build reaches Metro.
    'debug/res/xml/site_trust.xml': policy({ cleartext: true, authorities }),
    'debugOptimized/res/xml/site_trust.xml': policy({ cleartext: true, authorities }),
  };
  return withApplicationAttribute(
    withAndroidFiles(config, files),
    'android:networkSecurityConfig',
    '@xml/site_trust',
  );
};
