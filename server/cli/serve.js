import { isIPv6 } from 'node:net';
import { buildApp } from '../app.js';
import { openDatabase } from '../database/open.js';
import { SetupError } from '../setupError.js';
import { writeAside } from '../writer/writeAside.js';

const GRACE_MS = 5000;

async function listen(app, { host, port, tls }) {
  await app.ready();
  await app.listen({ host, port }).catch((error) => {
    throw new SetupError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop what is using it, or set PORT.`
        : `Cannot listen on HOST ${host}, PORT ${port}: ${error.message}`,
    );
  });
  return `${tls ? 'https' : 'http'}://${isIPv6(host) ? `[${host}]` : host}:${app.server.address().port}`;
}

/** Answers the requests under way, hanging up on each client as it falls idle, or at the end of the grace. */
function stop(app) {
  setInterval(() => app.server.closeIdleConnections(), 50).unref();
  setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
  return app.close();
}

/** Serves until SIGTERM or SIGINT, and gives the address. */
export async function serve(settings) {
  const opened = await openDatabase(settings);
  const database = settings.databaseUrl ? opened : writeAside(opened, settings);
  const app = await buildApp(database, settings);
  app.addHook('onClose', database.close);

  const address = await listen(app, settings).catch(async (error) => {
    await app.close();
    throw error;
  });
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => stop(app));
  return address;
}
