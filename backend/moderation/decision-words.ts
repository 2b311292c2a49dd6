import type { Language } from '@bottle/protocol/languages';
import { TRUST, VERIFICATION_ATTEMPTS as TRIES } from '@bottle/protocol/limits';

export type DecisionMail =
  | `report_${'upheld' | 'dismissed' | 'bad_faith'}`
  | `${'face' | 'photo'}_${'passed' | 'failed'}`
  | 'new_tries'
  | 'bottle_removed'
  | 'rejection_overturned'
  | 'reversed'
  | 'appeal_refused';

const COST = -TRUST.badFaithReport;

/** A reporter never learns what was done to the other member. */
export const DECISION_WORDS: Record<
  Language,
  Record<DecisionMail, [subject: string, body: string]>
> = {
  en: {
    report_upheld: [
      'We acted on your report',
      'A moderator read your report and took action. Thank you for looking out for others.',
    ],
    report_dismissed: [
      'We looked at your report',
      'A moderator read your report and found that no rule was broken. If you blocked this person, they stay blocked. Thank you for telling us.',
    ],
    report_bad_faith: [
      'Your report was dismissed',
      `A moderator found that your report was made in bad faith. That costs ${COST} trust points.`,
    ],
    face_passed: [
      'You passed the face check',
      'A moderator looked at your face check and found that it shows a real adult. You can carry on in the app.',
    ],
    face_failed: [
      'Your face check was declined',
      'A moderator looked at your face check and couldn’t confirm that it shows one real adult, so you can’t join Bottle.',
    ],
    new_tries: [
      'You can try the face check again',
      `A moderator has given you ${TRIES} new tries. Open the app when you’re ready.`,
    ],
    photo_passed: [
      'Your photo was accepted',
      'A moderator looked at your photo and accepted it. It’s now your profile photo.',
    ],
    photo_failed: [
      'Your photo was declined',
      'A moderator looked at your photo and couldn’t confirm that it shows you alone. It has been deleted, and you can send another.',
    ],
    bottle_removed: [
      'Your bottle was removed',
      'A moderator found that one of your bottles, or the conversation that it began, broke Bottle’s rules, and took it out of the sea.',
    ],
    rejection_overturned: [
      'We were wrong to refuse your text',
      'A moderator read a text of yours that our automatic check had refused, and found nothing wrong with it. You have your trust points back, and you can now send that text.',
    ],
    reversed: [
      'We have withdrawn a decision',
      'A moderator has withdrawn an earlier decision that concerned you. Your trust score and your record are as they would be without it, and the matter will be looked at afresh.',
    ],
    appeal_refused: [
      'We looked at your appeal',
      'A moderator read your appeal and looked at the decision again. It stands.',
    ],
  },
  fr: {
    report_upheld: [
      'Nous avons donné suite à ton signalement',
      'La modération a lu ton signalement et a pris des mesures. Merci de veiller sur les autres.',
    ],
    report_dismissed: [
      'Nous avons examiné ton signalement',
      'La modération a lu ton signalement et n’a constaté aucune infraction aux règles. Si tu as bloqué cette personne, elle reste bloquée. Merci de nous avoir écrit.',
    ],
    report_bad_faith: [
      'Ton signalement a été rejeté',
      `La modération a jugé que ton signalement était de mauvaise foi. Cela coûte ${COST} points de confiance.`,
    ],
    face_passed: [
      'Ta vérification du visage est validée',
      'La modération a examiné ta vérification et confirme qu’elle montre une vraie personne adulte. Tu peux continuer dans l’application.',
    ],
    face_failed: [
      'Ta vérification du visage a été refusée',
      'La modération a examiné ta vérification sans pouvoir confirmer qu’elle montre une seule vraie personne adulte. Tu ne peux donc pas rejoindre Bottle.',
    ],
    new_tries: [
      'Tu peux refaire la vérification du visage',
      `La modération t’a accordé ${TRIES} nouveaux essais. Ouvre l’application quand tu veux.`,
    ],
    photo_passed: [
      'Ta photo a été acceptée',
      'La modération a examiné ta photo et l’a acceptée. C’est maintenant ta photo de profil.',
    ],
    photo_failed: [
      'Ta photo a été refusée',
      'La modération a examiné ta photo sans pouvoir confirmer qu’elle ne montre que toi. Elle a été supprimée, et tu peux en envoyer une autre.',
    ],
    bottle_removed: [
      'Ta bouteille a été retirée',
      'La modération a jugé qu’une de tes bouteilles, ou la conversation qu’elle a ouverte, enfreignait les règles de Bottle, et l’a retirée de la mer.',
    ],
    rejection_overturned: [
      'Nous avons refusé ton texte à tort',
      'La modération a lu un de tes textes que notre contrôle automatique avait refusé, et n’y a rien trouvé à redire. Tes points de confiance te sont rendus, et tu peux maintenant envoyer ce texte.',
    ],
    reversed: [
      'Nous avons annulé une décision',
      'La modération a annulé une décision qui te concernait. Ton score de confiance et ton dossier n’en tiennent plus compte, et la question sera réexaminée.',
    ],
    appeal_refused: [
      'Nous avons examiné ta contestation',
      'La modération a lu ta contestation et réexaminé sa décision. Elle est maintenue.',
    ],
  },
  de: {
    report_upheld: [
      'Wir haben auf deine Meldung reagiert',
      'Die Moderation hat deine Meldung gelesen und gehandelt. Danke, dass du auf andere achtest.',
    ],
    report_dismissed: [
      'Wir haben deine Meldung geprüft',
      'Die Moderation hat deine Meldung gelesen und keinen Regelverstoss festgestellt. Falls du die Person blockiert hast, bleibt sie blockiert. Danke für deinen Hinweis.',
    ],
    report_bad_faith: [
      'Deine Meldung wurde abgewiesen',
      `Die Moderation hält deine Meldung für missbräuchlich. Das kostet ${COST} Vertrauenspunkte.`,
    ],
    face_passed: [
      'Du hast die Gesichtsprüfung bestanden',
      'Die Moderation hat deine Gesichtsprüfung angesehen: Sie zeigt eine echte erwachsene Person. Du kannst in der App weitermachen.',
    ],
    face_failed: [
      'Deine Gesichtsprüfung wurde abgelehnt',
      'Die Moderation konnte nicht bestätigen, dass deine Gesichtsprüfung eine einzige echte erwachsene Person zeigt. Deshalb kannst du Bottle nicht beitreten.',
    ],
    new_tries: [
      'Du kannst die Gesichtsprüfung wiederholen',
      `Die Moderation hat dir ${TRIES} neue Versuche gegeben. Öffne die App, wenn du bereit bist.`,
    ],
    photo_passed: [
      'Dein Foto wurde angenommen',
      'Die Moderation hat dein Foto angesehen und angenommen. Es ist jetzt dein Profilfoto.',
    ],
    photo_failed: [
      'Dein Foto wurde abgelehnt',
      'Die Moderation konnte nicht bestätigen, dass dein Foto nur dich zeigt. Es wurde gelöscht, und du kannst ein anderes senden.',
    ],
    bottle_removed: [
      'Deine Flasche wurde entfernt',
      'Eine deiner Flaschen oder das Gespräch, das mit ihr begann, verstösst laut der Moderation gegen die Regeln von Bottle. Die Flasche wurde aus dem Meer genommen.',
    ],
    rejection_overturned: [
      'Wir haben deinen Text zu Unrecht abgelehnt',
      'Die Moderation hat einen Text von dir gelesen, den unsere automatische Prüfung abgelehnt hatte, und nichts zu beanstanden. Du hast deine Vertrauenspunkte zurück und kannst den Text jetzt senden.',
    ],
    reversed: [
      'Wir haben eine Entscheidung zurückgenommen',
      'Die Moderation hat eine Entscheidung zurückgenommen, die dich betraf. Sie zählt nicht mehr für deinen Vertrauenswert und dein Konto, und die Sache wird neu geprüft.',
    ],
    appeal_refused: [
      'Wir haben deine Einsprache geprüft',
      'Die Moderation hat deine Einsprache gelesen und die Entscheidung nochmals geprüft. Sie bleibt bestehen.',
    ],
  },
  it: {
    report_upheld: [
      'Abbiamo dato seguito alla tua segnalazione',
      'La moderazione ha letto la tua segnalazione ed è intervenuta. Grazie per l’attenzione verso gli altri.',
    ],
    report_dismissed: [
      'Abbiamo esaminato la tua segnalazione',
      'La moderazione ha letto la tua segnalazione e non ha trovato violazioni delle regole. Se hai bloccato questa persona, resta bloccata. Grazie per averci scritto.',
    ],
    report_bad_faith: [
      'La tua segnalazione è stata respinta',
      `La moderazione ha ritenuto la tua segnalazione in malafede. Questo costa ${COST} punti di fiducia.`,
    ],
    face_passed: [
      'Hai superato la verifica del volto',
      'La moderazione ha esaminato la tua verifica e conferma che mostra una persona adulta reale. Puoi continuare nell’app.',
    ],
    face_failed: [
      'La tua verifica del volto è stata rifiutata',
      'La moderazione non ha potuto confermare che la tua verifica mostri una sola persona adulta reale, quindi non puoi entrare in Bottle.',
    ],
    new_tries: [
      'Puoi ripetere la verifica del volto',
      `La moderazione ti ha dato ${TRIES} nuovi tentativi. Apri l’app quando vuoi.`,
    ],
    photo_passed: [
      'La tua foto è stata accettata',
      'La moderazione ha esaminato la tua foto e l’ha accettata. Ora è la tua foto del profilo.',
    ],
    photo_failed: [
      'La tua foto è stata rifiutata',
      'La moderazione non ha potuto confermare che la foto mostri solo te. È stata eliminata e puoi inviarne un’altra.',
    ],
    bottle_removed: [
      'La tua bottiglia è stata rimossa',
      'La moderazione ha ritenuto che una tua bottiglia, o la conversazione che ne è nata, violasse le regole di Bottle, e l’ha tolta dal mare.',
    ],
    rejection_overturned: [
      'Abbiamo rifiutato il tuo testo per errore',
      'La moderazione ha letto un tuo testo che il controllo automatico aveva rifiutato, e non ci ha trovato nulla di male. Hai di nuovo i tuoi punti di fiducia e ora puoi inviare quel testo.',
    ],
    reversed: [
      'Abbiamo annullato una decisione',
      'La moderazione ha annullato una decisione che ti riguardava. Non conta più per il tuo punteggio di fiducia né per il tuo account, e la questione sarà riesaminata.',
    ],
    appeal_refused: [
      'Abbiamo esaminato il tuo ricorso',
      'La moderazione ha letto il tuo ricorso e riesaminato la decisione, che resta valida.',
    ],
  },
};
