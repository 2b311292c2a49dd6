export { watchResume } from './connection';
