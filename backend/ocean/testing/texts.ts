/** A bottle in each of these languages. */
export const TEXTS = {
  en: 'I missed my train and watched the lake for an hour instead.',
  fr: 'J’ai raté mon train, alors j’ai regardé le lac pendant une heure.',
  de: 'Ich habe meinen Zug verpasst und eine Stunde lang auf den See geschaut.',
  it: 'Ho perso il treno e ho guardato il lago per un’ora.',
  es: 'Perdí el tren y me quedé mirando el lago durante una hora.',
};
