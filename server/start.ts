import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { callers } from './accounts/callers';
import { features } from './features';
import { MIGRATIONS_FOLDER, WEB_APP_FOLDER } from './paths';
import { type Clock, systemClock } from './platform/clock';
import { type Context, contextOf, type Services } from './platform/context';
import type { Database } from './platform/database/database';
import { migrateUpTo } from './platform/database/migrations';
import { openDatabase } from './platform/database/open';
import { takeTurn } from './platform/database/queries';
import { transact } from './platform/database/transact';
import { claimDatabase } from './platform/deployment';
import type { Feature } from './platform/feature';
import { createApp } from './platform/http/app';
import { Routes } from './platform/http/routes';
import { serveWebApp } from './platform/http/web-app';
import { createLog, type Log } from './platform/log';
import { openMediaStore } from './platform/media-store';
import { type Courier, createCourier } from './platform/messages/courier';
import { OperatorError } from './platform/operator-error';
import { createSecrets } from './platform/secrets';
import type { Settings } from './platform/settings';
import { Sweeper } from './platform/sweeper';

export interface ServerOptions {
  settings: Settings;
  dataFolder: string;
  /** These stand in for the real thing in the demo and in tests. */
  clock?: Clock;
  courier?: Courier;
  log?: Log;
  database?: Database;
  extraFeature?: Feature;
}

export interface Server {
  app: FastifyInstance;
  services: Services;
  sweeper: Sweeper;
  /** Whether this start made the database. */
  isNew: boolean;
  /** Starts the sweeps and takes requests. Gives the local address. */
  listen(host: string, port: number): Promise<string>;
  /** Finishes the requests and sweeps under way, then closes the database. */
  close(): Promise<void>;
}

async function setUpDatabase(ctx: Context, allFeatures: Feature[]): Promise<{ isNew: boolean }> {
  await takeTurn(ctx, 'set up');
  const claim = await claimDatabase(ctx);
  for (const feature of allFeatures) await feature.setUp?.(ctx);
  return claim;
}

async function assemble(options: ServerOptions, database: Database, log: Log): Promise<Server> {
  const { settings, dataFolder, extraFeature } = options;
  const allFeatures = extraFeature ? [...features, extraFeature] : features;
  let localUrl = 'http://localhost';
  const services: Services = {
    settings,
    database,
    log,
    clock: options.clock ?? systemClock,
    courier: options.courier ?? createCourier(settings),
    secrets: createSecrets(settings.SECRET),
    media: await openMediaStore(settings, dataFolder),
    publicUrl: () => settings.PUBLIC_URL ?? localUrl,
    wake: (sweepName) => sweeper.wake(sweepName),
  };
  const sweeper = new Sweeper(
    services,
    allFeatures.flatMap((feature) => feature.sweeps ?? []),
  );

  await migrateUpTo(database, MIGRATIONS_FOLDER);
  const { isNew } = await transact(contextOf(services), (ctx) => setUpDatabase(ctx, allFeatures));

  const app = await createApp(services);
  await serveWebApp(app, WEB_APP_FOLDER);
  const routes = new Routes(app, services, callers);
  for (const feature of allFeatures) feature.routes?.(routes);

  return {
    app,
    services,
    sweeper,
    isNew,
    async listen(host, port) {
      await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
        throw error.code === 'EADDRINUSE'
          ? new OperatorError(`Port ${port} is in use. Give another with --port.`)
          : error;
      });
      const localHost = ['0.0.0.0', '::'].includes(host) ? 'localhost' : host.replace(/.*:.*/, '[$&]');
      localUrl = `http://${localHost}:${(app.server.address() as AddressInfo).port}`;
      sweeper.start();
      return localUrl;
    },
    async close() {
      await app.close();
      await sweeper.stop();
      await database.close();
    },
  };
}

export async function createServer(options: ServerOptions): Promise<Server> {
  const log = options.log ?? createLog(options.settings.LOG_LEVEL);
  const database = options.database ?? (await openDatabase(options.settings, options.dataFolder, log));
  return assemble(options, database, log).catch(async (error: unknown) => {
    await database.close();
    throw error;
  });
}
