import type { Topic } from '../server/topic';

export const privacy: Topic = {};
