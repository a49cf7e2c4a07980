import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import staticFiles from '@fastify/static';
import { APP_PATH } from '../../domain/links.js';

const BUILT_APP = join(import.meta.dirname, '../../mobile/dist');

const HASHED_NAME = /[.-][\da-f]{32}(@\dx)?\.\w+$/;

const NOT_BUILT = `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width">
<title>Jobsite: the web app is not built</title>
<h1>The web app is not built</h1>
<p>The API is running. In the checkout, run <code>npm start</code> or <code>npm run build</code>, then reload this page.</p>
</html>`;

export async function webRoutes(app, { root = BUILT_APP }) {
  await app.register(staticFiles, {
    root,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
  });
  // A whole crew behind one router loads these with no session to tell them apart.
  const open = { config: { public: true, rateLimit: false }, schema: { hide: true } };

  for (const path of ['/', `/${APP_PATH}`]) app.get(path, open, (request, reply) => reply.redirect(`/${APP_PATH}/`));

  app.get(`/${APP_PATH}/*`, open, (request, reply) => {
    // A path with no extension is a screen, which the app finds itself.
    const file = extname(request.params['*']) ? request.params['*'] : 'index.html';
    if (file === 'index.html' && !existsSync(join(root, file))) {
      return reply.code(503).type('text/html; charset=utf-8').send(NOT_BUILT);
    }
    const forGood = HASHED_NAME.test(file) && existsSync(join(root, file));
    return reply.header('cache-control', forGood ? 'public, max-age=31536000, immutable' : 'no-cache').sendFile(file);
  });
}
