import {addAccountRoutes} from './accountRoutes';
import {addAdvisorRoutes} from './advisorRoutes';
import {addBattlesRoutes} from './battlesRoutes';
import {addBuilderRoutes} from './builderRoutes';
import {addCardsRoutes} from './cardsRoutes';
import {addCoachRoutes} from './coachRoutes';
import {addMetaRoutes} from './metaRoutes';
import {addPlayersRoutes} from './playersRoutes';
import {addWarRoutes} from './warRoutes';
import {addWarDecksRoutes} from './warDecksRoutes';
import {FakeServer} from './fakeServer';

/** A fake server with fixed responses for every route. */
export function createFakeServer(): FakeServer {
  const server = new FakeServer();
  addAccountRoutes(server);
  addAdvisorRoutes(server);
  addBattlesRoutes(server);
  addBuilderRoutes(server);
  addCardsRoutes(server);
  addCoachRoutes(server);
  addMetaRoutes(server);
  addPlayersRoutes(server);
  addWarRoutes(server);
  addWarDecksRoutes(server);
  return server;
}
