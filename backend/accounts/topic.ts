import type { Topic } from '../server/topic';

export const accounts: Topic = {};
