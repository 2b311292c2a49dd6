import type { Topic } from '../server/topic';

export const realtime: Topic = {};
