import { createApp } from './app';
import { configuredStores } from './billing/configured-stores';
import { readConfig } from './config';
import { openEmbedded, openPostgres } from './db/database';
import { answerInTime, closeInTime } from './http/deadlines';
import { printingMailer, smtpMailer } from './auth/mailer';

export interface StartOptions {
  host: string;
  port: number;
  dataFolder: string;
  webRoot: string;
  sandbox: boolean;
  env: Record<string, string | undefined>;
}

export interface RunningServer {
  url: string;
  /** Finishes the requests under way, then closes the database. */
  stop(): Promise<void>;
}

export async function startServer({
  host,
  port,
  dataFolder,
  webRoot,
  sandbox,
  env,
}: StartOptions): Promise<RunningServer> {
  const config = readConfig(env);
  const stores = await configuredStores(config);
  const database = await (config.DATABASE_URL ? openPostgres(config.DATABASE_URL) : openEmbedded(dataFolder));
  const server = await createApp({
    db: database.db,
    clock: Date.now,
    stores,
    mailer: config.mail
      ? smtpMailer(config.mail.SMTP_URL, config.mail.MAIL_FROM)
      : sandbox
        ? printingMailer
        : null,
    sandbox,
    webRoot,
    publicUrl: config.PUBLIC_URL,
    trustedProxies: config.TRUSTED_PROXIES,
    log: { level: config.LOG_LEVEL },
  });
  answerInTime(server);
  closeInTime(server);
  const stop = (): Promise<void> => server.close().then(database.close);
  try {
    return { url: await server.listen({ host, port }), stop };
  } catch (error) {
    await stop();
    throw (error as NodeJS.ErrnoException).code === 'EADDRINUSE'
      ? new Error(`Port ${port} is in use. Choose another with --port.`)
      : error;
  }
}
