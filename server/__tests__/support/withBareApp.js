import Fastify from 'fastify';
import { answerError } from '../../http/errors.js';

/** Serves one open route at `/`, behind whatever `arrange` adds, for as long as `work(url)` takes. */
export async function withBareApp({ options, arrange }, work) {
  const app = Fastify(options).setErrorHandler(answerError);
  arrange(app);
  app.get('/', async () => ({ ok: true }));
  return work(await app.listen({ host: '127.0.0.1', port: 0 })).finally(() => app.close());
}
