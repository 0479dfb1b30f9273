// `serve`, with the web build in the folder given in place of the real one.
import { serve } from '../../cli/serve.js';
import { readSettings } from '../../settings.js';

console.log(`Listening on ${await serve({ ...readSettings(process.env), webDir: process.argv[2] })}`);
