import type { Country } from '@bottle/protocol/countries';

interface Channel {
  country: string;
  /** Who receives the case file. */
  recipient: string;
  advice: string;
  link: { label: string; url: string };
}

/** Where a suspected minor is reported. No authority offers an API, so a moderator sends the file. */
export const CHANNELS: Record<Country, Channel> = {
  CH: {
    country: 'Switzerland',
    recipient: 'Cantonal police',
    advice:
      'Give the case file to the cantonal police, and call 117 if a child is in danger now. ' +
      'The national reporting office advises on grooming and passes abuse material to fedpol.',
    link: { label: 'clickandstop.ch', url: 'https://www.clickandstop.ch/' },
  },
  FR: {
    country: 'France',
    recipient: 'PHAROS',
    advice:
      'Report it to PHAROS, the police platform for unlawful conduct online. Call 119 about a ' +
      'child at risk, and 17 if a child is in danger now.',
    link: {
      label: 'internet-signalement.gouv.fr',
      url: 'https://www.internet-signalement.gouv.fr/',
    },
  },
};
