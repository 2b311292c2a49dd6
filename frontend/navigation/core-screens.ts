// One download on the web. Split further, the libraries that these screens share would be moved
// into the bundler's common file, which Welcome has to wait for.
export { ConversationScreen } from '../screens/conversation/conversation-screen';
export { FoundBottleScreen } from '../screens/found-bottle/found-bottle-screen';
export { HistoryScreen } from '../screens/history/history-screen';
export { MyBottlesScreen } from '../screens/my-bottles/my-bottles-screen';
export { OceanScreen } from '../screens/ocean/ocean-screen';
