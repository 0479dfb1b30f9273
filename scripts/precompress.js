import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const COMPRESSIBLE = /\.(html|js|css|json|ttf|ico)$/;
const COMPRESSORS = { br: promisify(brotliCompress), gz: promisify(gzip) };

/** Writes a .br and a .gz beside each file, for the server to send as they are. */
export function precompress(folder) {
  const files = readdirSync(folder, { recursive: true })
    .filter((name) => COMPRESSIBLE.test(name))
    .map((name) => join(folder, name));
  return Promise.all(
    files.flatMap((file) =>
      Object.entries(COMPRESSORS).map(async ([extension, compress]) =>
        writeFileSync(`${file}.${extension}`, await compress(readFileSync(file))),
      ),
    ),
  );
}
