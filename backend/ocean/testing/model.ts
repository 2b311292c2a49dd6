const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const dayOf = (time) => new Date(time).toLocaleDateString('sv', { timeZone: 'Europe/Zurich' });

/** The ocean's rules in the plainest form, as a second opinion on the server. Members are numbers. */
export class OceanModel {
  bottles = [];
  finds = [];
  talks = [];
  absent = new Set();
  watching = new Set();
  /** As `who:language`. Every member's app is in English. */
  skipped = new Set();

  constructor(
    public now: number,
    private premium: boolean[],
  ) {}

  talkOf = (who) => this.talks.find((talk) => talk.active && talk.members.includes(who));
  isRunning = (find) => find.outcome === 'held' && find.until > this.now;
  holdOf = (who) => this.finds.find((find) => find.who === who && this.isRunning(find));
  expiredInHand = ({ until, bottle }) => until === bottle.expires && until <= this.now;
  findersOf = (bottle) => {
    const latest = new Map(
      this.finds.filter((find) => find.bottle === bottle).map((find) => [find.who, find]),
    );
    return new Set([...latest.values()].filter((find) => !find.unreadable).map(({ who }) => who));
  };
  threwBack = (who, bottle) =>
    this.finds.some(
      (find) => find.who === who && find.bottle === bottle && find.outcome === 'returned',
    );
  isUnderWay = ({ members, messages, revealed }) =>
    revealed || members.every((member) => messages.filter(({ who }) => who === member).length >= 3);
  fate = (bottle) =>
    bottle.state === 'drifting' && bottle.expires <= this.now ? 'expired' : bottle.state;

  bottlesLeft(who) {
    const month = dayOf(this.now).slice(0, 7);
    const used = this.bottles.filter(
      (bottle) => bottle.author === who && bottle.day.startsWith(month) && !bottle.refunded,
    );
    return (this.premium[who] ? 10 : 1) - used.length;
  }

  pickupsLeft(who) {
    const today = this.finds.filter((find) => find.who === who && find.day === dayOf(this.now));
    const counted = today.filter(
      (find) => find.outcome === 'opened' || (find.outcome === 'held' && !this.expiredInHand(find)),
    );
    return (this.premium[who] ? 10 : 3) - counted.length;
  }

  candidates(who) {
    const findable = this.bottles.filter(
      (bottle) =>
        this.fate(bottle) === 'drifting' &&
        bottle.author !== who &&
        !this.skipped.has(`${who}:${bottle.language}`) &&
        !this.talkOf(bottle.author) &&
        !this.absent.has(bottle.author) &&
        !this.finds.some((find) => find.bottle === bottle && this.isRunning(find)) &&
        !this.talks.some(({ members }) => members.includes(who) && members.includes(bottle.author)),
    );
    const fresh = findable.filter((bottle) => !this.threwBack(who, bottle));
    return fresh.length > 0 ? fresh : findable;
  }

  /** Why this find can't be opened or thrown back, if it can't. */
  refusal(find) {
    if (this.isRunning(find)) return undefined;
    return find.outcome === 'lost' ? 'bottle_unavailable' : 'hold_lapsed';
  }

  throw(author, id, language) {
    const expires = this.now + 30 * 24 * 60 * MINUTE;
    this.bottles.push({ id, author, language, state: 'drifting', day: dayOf(this.now), expires });
  }

  find(who, bottle) {
    const until = Math.min(this.now + 10 * MINUTE, bottle.expires);
    this.finds.push({ who, bottle, outcome: 'held', day: dayOf(this.now), until });
  }

  cannotRead(find) {
    find.outcome = 'returned';
    if (find.bottle.language === 'en') return;
    find.unreadable = true;
    this.skipped.add(`${find.who}:${find.bottle.language}`);
  }

  open(find, id) {
    find.outcome = 'opened';
    find.bottle.state = 'opened';
    const members = [find.who, find.bottle.author];
    this.talks.push({
      id,
      members,
      bottle: find.bottle,
      active: true,
      opened: this.now,
      messages: [],
    });
    this.lose(({ who, bottle }) => members.includes(who) || members.includes(bottle.author));
  }

  read(talk, who) {
    for (const message of talk.messages) if (message.who !== who) message.read = true;
  }

  write(talk, who) {
    this.read(talk, who);
    talk.messages.push({ who, at: this.now, read: false });
  }

  firstUnanswered({ messages }) {
    return messages[messages.findLastIndex(({ who }) => who !== messages.at(-1).who) + 1];
  }

  closesAt(talk) {
    if (this.isUnderWay(talk)) return null;
    const finderWrote = talk.messages.some(({ who }) => who === talk.members[0]);
    return finderWrote
      ? this.firstUnanswered(talk).at + 72 * HOUR
      : (talk.messages[0]?.at ?? talk.opened) + 24 * HOUR;
  }

  closeSilentTalks() {
    for (const talk of this.talks) {
      if (!talk.active || (this.closesAt(talk) ?? Infinity) > this.now) continue;
      this.leave(talk);
      talk.silent = true;
      const waiting = this.firstUnanswered(talk);
      if (waiting && !waiting.read)
        this.absent.add(talk.members.find((who) => who !== waiting.who));
    }
  }

  leave(talk) {
    talk.active = false;
    if (!talk.revealed) talk.bottle.state = talk.bottle.keptOut ? 'removed' : 'drifting';
  }

  takeBack(bottle) {
    bottle.keptOut = true;
    if (bottle.state === 'opened') return;
    bottle.state = 'removed';
    const today = dayOf(this.now);
    const hadRefund = this.bottles.some(
      ({ author, refunded }) => author === bottle.author && refunded === today,
    );
    const isThisMonths = bottle.day.slice(0, 7) === today.slice(0, 7);
    if (this.findersOf(bottle).size === 0 && isThisMonths && !hadRefund) bottle.refunded = today;
    this.lose((find) => find.bottle === bottle);
  }

  private lose(matches) {
    for (const find of this.finds) if (this.isRunning(find) && matches(find)) find.outcome = 'lost';
  }
}
