import { expect, test } from 'vitest';
import { moderator } from '../back-office/testing/moderator';
import { onEmbedded } from '../testing/harness';

const APPEALS = 'appeals@bottle.example';
const NOTE = '<b>Pas ça</b>,\nbitte nicht.';

onEmbedded(
  'mail about a sanction',
  (app) => {
    test.each([
      ['en', ['is suspended', 'is banned', 'is open again'], ['was automatic', 'decided this']],
      ['fr', ['est suspendu', 'est banni', 'est rétabli'], ['est automatique', 'une décision']],
      ['de', ['vorübergehend', 'dauerhaft', 'freigeschaltet'], ['automatisch', 'entschieden']],
      ['it', ['è sospeso', 'è bandito', 'nuovo attivo'], ['automatica', 'una decisione']],
    ])('in %s says what, who decided and where to appeal', async (language, subjects, deciders) => {
      const { author, finder, conversationId } = await app.pair();
      await author.ok('PUT', '/me/preferences', { language });
      await finder.ok('POST', '/reports', { conversationId, reason: 'minor' });
      const office = await moderator(app);
      const [report] = await office.queue();
      await office.decide(`/moderation/members/${author.id}`, 'ban', { note: NOTE });
      await office.decide(report, 'dismiss');
      await office.decide(`/moderation/members/${author.id}`, 'reinstate');
      await app.server.idle();

      const mails = app.server.mailbox.read(author.email);
      expect(mails.map(({ subject }) => subject)).toEqual(
        subjects.map((words) => expect.stringContaining(words)),
      );
      const [automatic, decided] = mails.map(({ text }) => text);
      for (const words of [deciders[0], APPEALS]) expect(automatic).toContain(words);
      for (const words of [deciders[1], NOTE, APPEALS]) expect(decided).toContain(words);
    });
  },
  { CONTACT_EMAIL: APPEALS },
);
