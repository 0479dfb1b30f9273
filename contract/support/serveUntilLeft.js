// A process of its own, because jest runs the app's code as CommonJS and the server is ES modules.
import { PASSWORD, openSite } from '../../server/__tests__/support/liveSite.js';

const site = await openSite();
process.on('disconnect', site.close);
process.send({ serverUrl: site.url, password: PASSWORD });
