import { startLocal, startStandIn } from './local/start';
import { runUntilStopped } from './server/run';

await runUntilStopped(async () => {
  const server = await (process.argv[2] === 'stand-in' ? startStandIn : startLocal)(process.env);
  console.log(`Bottle is at ${server.url}`);
  return server;
});
