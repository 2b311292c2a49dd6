import { localReceipt, PREMIUM_MONTHLY } from '@bottle/protocol/products';
import { randomUUID } from 'node:crypto';
import { authenticator } from '../../accounts/testing/authenticator';
import { pendingSignIn, signIn } from '../../accounts/testing/sign-in';
import type { LocalServer } from '../../local/start';
import { daysAfter, hoursAfter } from '../../platform/calendar';
import { connect } from '../../realtime/testing/socket';
import { httpClient, introduce, newMember, type Member } from '../../testing/client';
import type { ModelThread } from '../../verification/models/model-thread';
import { formOf } from '../../verification/testing/joining';
import { blankPicture } from '../../verification/testing/pictures';
import { dumpDatabase, HOURS_AFTER_UPGRADE, RELEASED_KEY } from './released-data';

const FIRST_DAY = new Date('2026-03-03T09:00:00Z');
const THREAT = 'I know where you live and I will kill you.';
const PATHS = ['/me', '/me/export', '/me/trust', '/me/warnings', '/conversations', '/bottles/mine'];

interface Recording {
  server: LocalServer;
  models: ModelThread;
  tokens: Record<string, string>;
  member(name: string, options?: object): Promise<Member>;
  /** Decides the newest case. */
  decide(action: string, more?: object): Promise<void>;
}

/** Runs the version in `folder` for a month. Gives its database, and what it last answered. */
export async function recordRelease(folder: string) {
  const released = (path: string) => import(`${folder}/backend/${path}.ts`);
  const server: LocalServer = await (
    await released('local/start')
  ).startStandIn({ PORT: '0', SECRET_KEY: RELEASED_KEY }, { print() {} });
  const { db } = server.context;
  const openOffice = async () =>
    (await released('back-office/testing/moderator')).moderator({ url: server.url, server });
  const setDay = (day: number) => server.clock.set(daysAfter(FIRST_DAY, day));

  setDay(0);
  const office = await openOffice();
  const recording: Recording = {
    server,
    models: (await released('verification/models/model-thread')).modelsOf(server.context),
    tokens: {},
    async member(name, options) {
      const member = await newMember(server.url, options);
      recording.tokens[name] = member.token;
      // The drawn ones would be most of the fixture's size.
      const photo = await blankPicture(8, 8).jpeg().toBuffer();
      await db.updateTable('profiles').set({ photo }).where('user_id', '=', member.id).execute();
      return member;
    },
    async decide(action, more) {
      const [newest] = await db
        .selectFrom('cases')
        .select('id')
        .orderBy('created_at', 'desc')
        .execute();
      const { status } = await office.decide(`/moderation/cases/${newest?.id}`, action, more);
      if (status !== 303) throw new Error(`${action}: ${status}`);
    },
  };

  await (await recording.member('expires during the upgrade')).throw();
  setDay(0.1);
  await signUps(recording);
  const formerAddresses = await moderation(recording);
  await talk(recording, 'closed by silence', ['Anyone there?']);
  setDay(29.997);
  await server.runJobs();
  await conversations(recording);
  await ocean(recording);
  const { token, code } = await pendingSignIn(server.url, 'half-way@example.org');
  const { cookies } = await openOffice();
  await server.idle();

  setDay(30.002);
  const answers = [];
  for (const [name, token] of Object.entries(recording.tokens)) {
    for (const path of PATHS) {
      const { status, body, code } = await httpClient(server.url, token).get(path);
      delete body.exportedAt;
      answers.push({ name, path, answer: code ? { status, code } : { status, body } });
    }
  }
  const recorded = {
    now: server.clock.now().toISOString(),
    dump: await dumpDatabase(db),
    tokens: recording.tokens,
    answers,
    formerAddresses,
    pendingCode: { token, code },
    moderatorCookies: [...cookies] as [string, string][],
  };

  // What the release itself went on to mail, which is all that an upgraded server may.
  const before = server.mailbox.read().length;
  server.clock.set(hoursAfter(server.clock.now(), HOURS_AFTER_UPGRADE));
  await server.runJobs();
  await server.idle();
  const mailedNext = server.mailbox
    .read()
    .slice(before)
    .map(({ to }) => to);
  await server.close();
  return { ...recorded, mailedNext };
}

/** The models' figures are made up, so that no real face is in the fixture. */
async function signUps({ server, models, tokens }: Recording) {
  let shade = 100;
  const picture = () =>
    blankPicture(8, 8, `rgb(${(shade += 5)},0,0)`)
      .jpeg()
      .toBuffer();
  const seen = (yaw: number, age: number, look = 0) => ({
    light: 200,
    nudity: 0,
    faces: [{ yaw, age, embedding: [look] }],
  });

  async function join(name: string, { age = 30, turn = 30, attempts = 1 } = {}) {
    const member = await signIn(server.url, `${name}@example.org`);
    tokens[name] = member.token;
    await member.ok('PUT', '/me/birth-date', { birthDate: '1990-05-04' });
    for (let attempt = 0; attempt < attempts; attempt += 1) {
      const { steps } = await member.ok('POST', '/me/verification', { consent: true });
      models.measureFrames = async () =>
        steps.map((step: string) => seen({ left: -turn, right: turn }[step] ?? 0, age));
      await member.ok(
        'PUT',
        '/me/verification',
        formOf('frames', await Promise.all(steps.map(picture))),
      );
      await server.idle();
    }
    return member;
  }

  await join('unchecked', { attempts: 0 });
  await join('unchecked+again', { attempts: 0 });
  await join('young-looking', { age: 16 });
  await join('in-review', { turn: 0, attempts: 3 });

  const lea = await join('lea');
  await lea.ok('PUT', '/me/profile', {
    firstName: 'Léa',
    bio: 'Bees 🐝',
    socialLinks: ['instagram.com/lea'],
  });
  for (const look of [0, 1, 1, 1]) {
    models.measurePhoto = async () => seen(0, 30, look);
    await lea.put('/me/photo', formOf('photo', [await picture()]));
  }
  const options = await lea.ok('POST', '/me/passkeys/options');
  await lea.ok('POST', '/me/passkeys', authenticator().create(options, server.url));
  await lea.ok('PUT', '/me/device', { pushToken: 'the-phone-of-lea', platform: 'ios' });
  await lea.ok('PUT', '/me/preferences', { language: 'it', mail: false });
  await lea.ok('POST', '/me/subscription', {
    receipt: localReceipt(PREMIUM_MONTHLY, randomUUID()),
  });
}

/** The finder and the author say these lines in turn. */
async function talk({ member }: Recording, name: string, lines: string[], reveals = 0) {
  const pair = await introduce(await member(`${name}: author`), await member(`${name}: finder`));
  const sockets = [await connect(pair.finder), await connect(pair.author)];
  for (const [turn, line] of lines.entries())
    await sockets[turn % 2]?.say(pair.conversationId, line);
  for (const socket of sockets.slice(0, reveals)) socket.reveal(pair.conversationId);
  for (const socket of sockets) await socket.settle().then(socket.close);

  const report = (reason: string, block = false) =>
    pair.finder.ok('POST', '/reports', {
      conversationId: pair.conversationId,
      reason,
      text: `About ${name}`,
      block,
    });
  return { ...pair, report };
}

async function moderation(recording: Recording) {
  const { server, decide, tokens } = recording;
  const banned = await talk(recording, 'banned and deleted', ['Hello', 'Go away']);
  await banned.report('harassment');
  await decide('ban');
  await banned.author.ok('DELETE', '/me');

  const confirmed = await talk(recording, 'confirmed and deleted', ['Hello', 'Buy my book']);
  await confirmed.report('scam');
  await decide('confirm');
  await confirmed.author.ok('DELETE', '/me');

  const rejoined = await talk(recording, 'blocked and rejoined', ['Hello', 'Evidence that stays']);
  await rejoined.report('other', true);
  await rejoined.author.ok('DELETE', '/me');
  const successor = await signIn(server.url, rejoined.author.email);
  await successor.ok('PUT', '/me/birth-date', { birthDate: '1980-01-01' });
  tokens.successor = successor.token;

  await (await talk(recording, 'warned', ['Hello', 'Whatever'])).report('other');
  await decide('warn');
  await (await talk(recording, 'escalated', ['Hello', 'Homework calls'])).report('minor');
  await decide('escalate', { sentTo: 'Fedpol', sentOn: '2026-03-03' });
  await talk(recording, 'screened', [THREAT, 'Can you send me some money by Western Union?']);
  return { banned: banned.author.email, confirmed: confirmed.author.email };
}

async function conversations(recording: Recording) {
  await talk(recording, 'silent', []);
  await talk(recording, 'unanswered', ['Grüezi 🇨🇭\n<b>there</b>'], 1);
  await talk(recording, 'revealed', ['One', 'Two', 'Three', 'Four', 'Five', 'Six'], 2);

  const { author, finder, conversationId } = await talk(recording, 'left', ['Hello', 'Bye'], 2);
  await finder.leave(conversationId);
  await author.ok('DELETE', `/conversations/${conversationId}`);

  const spent = await talk(recording, 'spent', ['One', 'Two', 'Three', 'Four', 'Five', 'Six']);
  await spent.finder.leave(spent.conversationId);
  await spent.finder.ok('PUT', '/me/watch');
}

async function ocean({ member }: Recording) {
  const thrower = await member('thrower', { premium: true });
  await thrower.ok('DELETE', `/bottles/${(await thrower.throw()).id}`);
  const { id } = await thrower.throw();

  const holder = await member('holder');
  for (let found = await holder.find(); found.id !== id; found = await holder.find()) {
    await holder.throwBack(found.id);
  }
  await thrower.throw();
}
