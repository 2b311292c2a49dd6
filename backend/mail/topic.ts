import type { Topic } from '../http/topic';
import { personalData } from './personal-data';
import { startSending } from './sending';

export const mail: Topic = {
  frequentJobs: { sendDueMail: async (context) => startSending(context) },
  personalData,
};
