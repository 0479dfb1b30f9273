import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const COMMAND = fileURLToPath(new URL('../../cli/main.js', import.meta.url));

// Only PATH is inherited, so that a DATABASE_URL in the shell is never written to.
const isolated = (env) => ({ PATH: process.env.PATH, ...env });

/** Runs the command to its end, and gives `{status, stdout, stderr}`. */
export const runCli = (args, env, script = COMMAND) =>
  spawnSync(process.execPath, [script, ...args], { env: isolated(env), encoding: 'utf8', timeout: 30_000 });

/** Starts a server and waits for the address that it prints. `stop` gives its exit status. */
export async function startServer(env, [program, ...args] = [process.execPath, COMMAND, 'serve']) {
  const child = spawn(program, args, {
    env: isolated({ PORT: 0, ...env }),
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const kill = () => child.kill('SIGKILL');
  process.on('exit', kill);
  const closed = once(child, 'close').finally(() => process.off('exit', kill));

  let output = '';
  const url = await new Promise((resolve, reject) => {
    function listen(chunk) {
      output += chunk;
      const [address] = /https?:\/\/\S+:\d+(?=\D)/.exec(output) ?? [];
      if (address) resolve(address);
    }
    child.stdout.on('data', listen);
    child.stderr.on('data', listen);
    closed.then(() => reject(new Error(`The server did not start: ${output}`)), reject);
  });

  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return (await closed)[0];
  }
  return { url, pid: child.pid, stop, output: () => output };
}
