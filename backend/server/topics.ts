import { accounts } from '../accounts/topic';
import { backOffice } from '../back-office/topic';
import { cases } from '../cases/topic';
import { conversations } from '../conversations/topic';
import type { Topic } from '../http/topic';
import { mail } from '../mail/topic';
import { members } from '../members/topic';
import { moderation } from '../moderation/topic';
import { notices } from '../notices/topic';
import { ocean } from '../ocean/topic';
import { premium } from '../premium/topic';
import { privacy } from '../privacy/topic';
import { profiles } from '../profiles/topic';
import { realtime } from '../realtime/topic';
import { trust } from '../trust/topic';
import { uptime } from '../uptime/topic';
import { verification } from '../verification/topic';
import { health } from './health';
import { me } from './me';

/** From the lowest floor up, which is the order in which a deleted member's data goes. */
const OWNERS: Topic[] = [
  uptime,
  mail,
  members,
  premium,
  notices,
  cases,
  trust,
  accounts,
  verification,
  profiles,
  ocean,
  conversations,
  realtime,
  moderation,
  backOffice,
];

export const TOPICS: Topic[] = [
  health,
  me,
  ...OWNERS,
  privacy(OWNERS.flatMap(({ personalData }) => personalData ?? [])),
];
