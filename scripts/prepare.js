// npm runs this before packing and after an install, including one from a git URL.
import { buildWebIfStale } from './webBuild.js';

if (!process.env.SKIP_WEB_BUILD) await buildWebIfStale();
