import type { Topic } from '../server/topic';

export const moderation: Topic = {};
