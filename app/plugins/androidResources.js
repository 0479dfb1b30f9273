const { mkdirSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/** Writes each of `files`, a map from a path under android/app/src to its text, into the generated project. */
exports.withAndroidFiles = (config, files) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      for (const [path, text] of Object.entries(files)) {
        const file = join(mod.modRequest.platformProjectRoot, 'app/src', path);
        mkdirSync(dirname(file), { recursive: true });
        writeFileSync(file, text);
      }
      return mod;
    },
  ]);

exports.withApplicationAttribute = (config, name, value) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$[name] = value;
    return mod;
  });
