// Little harmless text in texting slang or Swiss German is free to train on, and without any the
// classifier takes the spelling itself for a sign of abuse. So tidy rows are respelled.
import type { Row } from './public-rows';

/** "from>to,or" for whole words, and "/from/to" inside words. */
const CHANGES = {
  fr: `je suis>chui,jsuis,jsui|c'est>c,cest,cé|j'ai>g,jai,jé|tu es>t,t'es,té|tu as>ta,t'as|je te>jte|je me>jme|je vais>jvais,jvai|
    je sais pas>jsp,chépa|il y a>ya,y'a|ne>|pas>pa|pour>pr|pourquoi>pk,pq|parce que>pcq,psk|beaucoup>bcp,grave|toujours>tjr,tjrs|
    tout>tt,tou|dans>ds|avec>avc|mais>mé,ms|bien>b1,bi1|rien>r1|demain>2m1,dmain|aujourd'hui>ajd,auj|quand>qd,kan|oui>ouais,wé,oé|
    non>nan|très>tro,trop|maintenant>mtn|salut>slt,cc,wesh|ami>pote|amis>potes|travail>taf,boulot|homme>mec,gars|copine>meuf|
    manger>bouffer|aime>kiffe|fou>ouf|chose>truc|/qu/k|/ais\\b/é|/er\\b/é|/e?au/o|/s\\b/`,
  de: `habe>hab|nicht>nich,net|nichts>nix|eine>ne|einen>nen|ein>n|ist>is|gerade>grad|vielleicht>vllt|ja>jo,jap|nein>nee,nö|
    sehr>voll,echt,krass|etwas>was|jetzt>jetz|gut>geil,nice|eigentlich>eig|lust>bock|/e\\b/`,
  gsw: `ich>i,ig|ist>isch|nicht>nöd,nid,ned|nichts>nüt|bin>bi|habe>ha,han|hat>hät,het|haben>händ,hei|hast>häsch,hesch|wir>mir,mer|
    uns>eus,üs|auch>au,o|schon>scho|noch>no|ein>en,es|eine>e|einen>en|der>de,dr|die>d,di|das>s,dä|den>de|auf>uf|aus>us|von>vo|in>i,z|
    etwas>öppis|heute>hüt|morgen>morn|gut>guet|war>isch gsi|kann>cha,chan|sehr>mega,huere,sehr|nur>nume|man>me|mich>mi|dich>di|
    jemand>öpper|gehen>gah,go|geht>gaht,geit|und>und,u|/st/sch|/\\bk/ch|/\\bge/g|/en\\b/e|/ei/ii|/au/uu|/ung\\b/ig|/e/ä|/u/ue|/ck/gg|/chen\\b/li`,
  it: `non>nn|che>ke|perché>xké,xchè|per>x|comunque>cmq|sono>sn|con>cn|tutto>tt|questo>qst,sto|questa>sta|molto>un sacco,troppo|
    quando>qnd|anche>anke,pure|ragazzi>raga|bello>figo|/ch/k`,
  en: `you>u,ya|your>ur|you're>ur|are>r|to>2|for>4|be>b|see>c|and>n|the>da,d|that>tat,dat|what>wat|don't>dun,dont|know>noe,kno|
    because>cos,cuz,bc|please>pls|thanks>thx|tomorrow>tmr|with>w,wif|have>hav|just>juz|really>rly|people>ppl|want>wan|then>den|
    love>luv|good>gd,gud|/ing\\b/in|/ight/ite`,
};
const ENDINGS = {
  fr: ['mdr', 'quoi', 'hein', 'tkt', 'bisous', 'là', 'frère', '😂', '😭', '❤️', 'sérieux'],
  de: ['haha', 'halt', 'ey', 'oder', 'alter', '😂', '😭', '❤️'],
  gsw: ['haha', 'gäll', 'imfall', 'oder', '😂', '❤️'],
  it: ['ahah', 'dai', 'boh', 'cioè', 'vabbè', 'eh', '😂', '😭', '❤️'],
  en: ['lol', 'tho', 'tbh', 'bro', 'dude', 'omg', '😂', '😭', '❤️'],
};
const WORD_CHANCE = 0.75;
const LETTER_CHANCE = 0.3;

/** The row as someone might type it, in its own language or, for German, in a Swiss dialect. */
export function respellRow(row: Row, random: () => number): Row {
  const pick = (options: string[]): string => options[Math.floor(random() * options.length)] ?? '';
  const lang = row.lang === 'de' && random() < 0.6 ? 'gsw' : row.lang;
  let text = row.text.toLowerCase();
  for (const { pattern, options, chance } of changesIn[lang] ?? []) {
    text = text.replace(pattern, (typed) => (random() < chance ? pick(options) : typed));
  }
  return {
    ...row,
    lang,
    text: random() < 0.25 ? `${text.replace(/[.!?]$/, '')} ${pick(ENDINGS[lang])}` : text,
  };
}

function parseChange(change: string): { pattern: RegExp; options: string[]; chance: number } {
  if (change.startsWith('/')) {
    const [, from = '', to = ''] = change.split('/');
    return { pattern: new RegExp(from, 'g'), options: [to], chance: LETTER_CHANCE };
  }
  const [from = '', to = ''] = change.split('>');
  return {
    pattern: new RegExp(`(?<![a-zà-ü'])${from}(?![a-zà-ü'])`, 'g'),
    options: to.split(','),
    chance: WORD_CHANCE,
  };
}

const changesIn = Object.fromEntries(
  Object.entries(CHANGES).map(([lang, changes]) => [lang, changes.split(/\|\s*/).map(parseChange)]),
);
