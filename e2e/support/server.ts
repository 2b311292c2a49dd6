// The real server and web app, with two routes that let each test start afresh.
import { transact } from '../../backend/context/transaction';
import { stockSamples } from '../../backend/local/samples';
import { startStandIn } from '../../backend/local/start';
import { webApp } from '../../backend/server/web-app';
import { emptyTables } from '../../backend/testing/empty-tables';
import { useStandInModels } from '../../backend/verification/testing/stand-in-models';

const testControls = {
  unguarded(app, context) {
    app.post('/e2e/reset', async () => {
      await emptyTables(server);
      server.mailbox.clear();
      server.clock.set(new Date());
      return {};
    });
    app.post('/e2e/samples', async () => {
      await transact(context, stockSamples);
      return {};
    });
  },
};

const server = await startStandIn(process.env, {
  scheduled: false,
  extraTopics: [webApp, testControls],
});
useStandInModels(server.context);
