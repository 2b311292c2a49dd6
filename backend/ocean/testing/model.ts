const MINUTE = 60_000;
const dayOf = (time) => new Date(time).toLocaleDateString('sv', { timeZone: 'Europe/Zurich' });

/** The ocean's rules in the plainest form, as a second opinion on the server. Members are numbers. */
export class OceanModel {
  bottles = [];
  finds = [];
  talks = [];

  constructor(
    public now: number,
    private premium: boolean[],
  ) {}

  talkOf = (who) => this.talks.find((talk) => talk.active && talk.members.includes(who));
  isRunning = (find) => find.outcome === 'held' && find.until > this.now;
  holdOf = (who) => this.finds.find((find) => find.who === who && this.isRunning(find));
  fate = (bottle) =>
    bottle.state === 'drifting' && bottle.expires <= this.now ? 'expired' : bottle.state;

  bottlesLeft(who) {
    const month = dayOf(this.now).slice(0, 7);
    const used = this.bottles.filter(
      (bottle) => bottle.author === who && bottle.day.startsWith(month),
    );
    return (this.premium[who] ? 10 : 1) - used.length;
  }

  pickupsLeft(who) {
    const today = this.finds.filter((find) => find.who === who && find.day === dayOf(this.now));
    const counted = today.filter(({ outcome }) => outcome === 'held' || outcome === 'opened');
    return (this.premium[who] ? 10 : 3) - counted.length;
  }

  candidates(who) {
    const findable = this.bottles.filter(
      (bottle) =>
        this.fate(bottle) === 'drifting' &&
        bottle.author !== who &&
        !this.talkOf(bottle.author) &&
        !this.finds.some((find) => find.bottle === bottle && this.isRunning(find)) &&
        !this.talks.some(({ members }) => members.includes(who) && members.includes(bottle.author)),
    );
    const fresh = findable.filter(
      (bottle) =>
        !this.finds.some(
          (find) => find.who === who && find.bottle === bottle && find.outcome === 'returned',
        ),
    );
    return fresh.length > 0 ? fresh : findable;
  }

  /** Why this find can't be opened or thrown back, if it can't. */
  refusal(find) {
    if (this.isRunning(find)) return undefined;
    return find.outcome === 'lost' ? 'bottle_unavailable' : 'hold_lapsed';
  }

  throw(author, id) {
    const expires = this.now + 30 * 24 * 60 * MINUTE;
    this.bottles.push({ id, author, state: 'drifting', day: dayOf(this.now), expires });
  }

  find(who, bottle) {
    const until = Math.min(this.now + 10 * MINUTE, bottle.expires);
    this.finds.push({ who, bottle, outcome: 'held', day: dayOf(this.now), until });
  }

  open(find, id) {
    find.outcome = 'opened';
    find.bottle.state = 'opened';
    const members = [find.who, find.bottle.author];
    this.talks.push({ id, members, bottle: find.bottle, active: true });
    this.lose(({ who, bottle }) => members.includes(who) || members.includes(bottle.author));
  }

  /** Nobody writes in this model, so the bottle always drifts again. */
  leave(talk) {
    talk.active = false;
    talk.bottle.state = 'drifting';
  }

  takeBack(bottle) {
    bottle.state = 'removed';
    this.lose((find) => find.bottle === bottle);
  }

  private lose(matches) {
    for (const find of this.finds) if (this.isRunning(find) && matches(find)) find.outcome = 'lost';
  }
}
