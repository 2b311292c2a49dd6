import type { Topic } from '../http/topic';
import { personalData } from './personal-data';
import { retryMail } from './queue';

export const mail: Topic = {
  jobs: { retryMail },
  personalData,
};
