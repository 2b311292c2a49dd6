import type { Topic } from '../http/topic';
import { personalData } from './personal-data';

export const cases: Topic = {
  personalData,
};
