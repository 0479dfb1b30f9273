// A real site from a checkout: `serve`, after making the first administrator if there is none.
import { runCommand } from '../server/cli/runCommand.js';
import { seedAdminAccount } from '../server/cli/seedAdmin.js';
import { serve } from '../server/cli/serve.js';
import { withDatabase } from '../server/database/open.js';
import { readSettings } from '../server/settings.js';
import { countActiveAdmins } from '../server/users/actions.js';

await runCommand(async () => {
  const settings = readSettings(process.env);
  await withDatabase(settings, async (database) => {
    if ((await database.read(null, countActiveAdmins)) > 0) return;
    console.log(await seedAdminAccount(database, 'admin', process.env));
  });
  console.log(`Open ${await serve(settings)}/app/`);
});
