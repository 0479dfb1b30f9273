// Brings a checkout up to date before a command: the dependencies and, given "web", the web build.
import { installIfStale } from './install.js';
import { buildWebIfStale } from './webBuild.js';

installIfStale();
if (process.argv.includes('web')) await buildWebIfStale();
