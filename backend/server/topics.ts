import { accounts } from '../accounts/topic';
import { conversations } from '../conversations/topic';
import { members } from '../members/topic';
import { moderation } from '../moderation/topic';
import { notifications } from '../notifications/topic';
import { ocean } from '../ocean/topic';
import { premium } from '../premium/topic';
import { privacy } from '../privacy/topic';
import { profiles } from '../profiles/topic';
import { realtime } from '../realtime/topic';
import { verification } from '../verification/topic';
import { status } from './status';
import type { Topic } from './topic';

export const TOPICS: Topic[] = [
  status,
  accounts,
  members,
  verification,
  profiles,
  ocean,
  conversations,
  realtime,
  moderation,
  premium,
  notifications,
  privacy,
];
