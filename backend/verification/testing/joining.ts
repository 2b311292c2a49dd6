import type { Context } from '../../context/context';
import type { Database } from '../../database/tables';
import type { Member } from '../../testing/client';
import { modelsOf } from '../models/model-thread';
import { posing, useStandInModels } from './stand-in-models';

interface TestApp {
  db: Database;
  server: { context: Context; idle(): Promise<void> };
  member(): Promise<Member>;
}

export function formOf(field: string, files: Buffer[]) {
  const form = new FormData();
  for (const file of files)
    form.append(field, new Blob([new Uint8Array(file)], { type: 'image/jpeg' }), 'a.jpg');
  return form;
}

/** A member who has given their date of birth and nothing else yet. The server reads drawn faces. */
export async function newcomer(app: TestApp, { realModels = false } = {}) {
  if (!realModels) useStandInModels(app.server.context);
  const member = await app.member();
  await app.db.deleteFrom('profiles').where('user_id', '=', member.id).execute();
  await app.db
    .updateTable('users')
    .set({ verification: 'none' })
    .where('id', '=', member.id)
    .execute();

  const begin = async (): Promise<string[]> =>
    (await member.ok('POST', '/me/verification', { consent: true })).steps;
  const send = (frames: Buffer[]) => member.put('/me/verification', formOf('frames', frames));

  /** Makes one attempt with the frames that `shoot` gives for the steps, and waits for its result. */
  async function attempt(shoot: (steps: string[]) => (Buffer | Promise<Buffer>)[]) {
    const frames = await Promise.all(shoot(await begin()));
    await member.ok('PUT', '/me/verification', formOf('frames', frames));
    await app.server.idle();
    return frames;
  }

  return {
    ...member,
    begin,
    send,
    attempt,
    pass: (person = 'a', age?: number) => attempt((steps) => posing(person, steps, age)),
    attemptsLeft: async () => (await member.ok('GET', '/me/verification')).attemptsLeft,
    sendPhoto: (photo: Buffer) => member.put('/me/photo', formOf('photo', [photo])),
  };
}

/** Keeps face checks pending until the function that it gives is called. */
export function pauseModels(app: TestApp) {
  const models = modelsOf(app.server.context);
  const { measureFrames } = models;
  let resume = () => {};
  const resumed = new Promise<void>((resolve) => (resume = resolve));
  models.measureFrames = (frames) => resumed.then(() => measureFrames(frames));
  return resume;
}

export function casesOf(app: TestApp) {
  return app.db.selectFrom('cases').selectAll().orderBy('created_at').execute();
}

/** Every picture that is stored for the models or for a moderator. */
export async function storedPictures(app: TestApp): Promise<Buffer[]> {
  const rows = await app.db
    .selectFrom('face_frames')
    .select('picture')
    .unionAll(app.db.selectFrom('case_pictures').select('picture'))
    .execute();
  return rows.map(({ picture }) => picture);
}
