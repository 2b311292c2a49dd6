export { addBackHandler as takeBackButton } from './back-handlers';
