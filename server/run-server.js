import { APP_PATH } from '../domain/links.js';
import { makeSampleIfNew, sampleSignIns } from './sample/offer.js';
import { STAND_IN_CODE } from './sign-in/stand-in.js';
import { startServer } from './start.js';

function greeting({ mode, smtpUrl, publicUrl }, url) {
  const lines = [`Jobsite is running at ${url}/${APP_PATH}/`];
  if (mode === 'local') return [...lines, `Any e-mail address signs in with the code ${STAND_IN_CODE}.`];
  if (publicUrl) lines.push(`People reach it at ${publicUrl}`);
  if (!smtpUrl) lines.push('SMTP_URL is not set, so sign-in codes and other mails are printed here.');
  return lines;
}

/** Runs until a signal. The first lets requests finish; a second ends the process at once. */
export async function runServer(settings) {
  const starting = makeSampleIfNew(settings).then(() => startServer(settings));
  let stopping = false;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, async () => {
      if (stopping) process.exit(1);
      stopping = true;
      await (await starting).close();
      process.exit(0);
    });
  }
  const { app, url } = await starting;
  console.log([...greeting(settings, url), ...(await sampleSignIns(app))].join('\n'));
}
