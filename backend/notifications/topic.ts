import type { Topic } from '../server/topic';

export const notifications: Topic = {};
