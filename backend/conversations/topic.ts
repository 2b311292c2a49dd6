import type { Topic } from '../server/topic';

export const conversations: Topic = {};
