import type { Topic } from '../server/topic';

export const premium: Topic = {};
