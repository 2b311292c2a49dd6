import type { Topic } from '../server/topic';

export const profiles: Topic = {};
