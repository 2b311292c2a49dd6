import type { Topic } from '../server/topic';

export const verification: Topic = {};
