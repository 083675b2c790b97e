const settle = () => new Promise((resolve) => setImmediate(resolve));

/** Time that a test moves by hand. The world's timers always run; the phone's can freeze. */
export class VirtualTime {
  now = Date.UTC(2027, 0, 4, 9);
  frozen = false;
  /** What the owner has done to the phone's clock. */
  skew = 0;
  timers = new Set();
  world = this.clock(false);
  phone = this.clock(true);

  clock(onPhone) {
    return {
      now: () => this.now + (onPhone ? this.skew : 0),
      after: (ms, run) => {
        const timer = { at: this.now + ms, run, onPhone };
        this.timers.add(timer);
        return () => void this.timers.delete(timer);
      },
    };
  }

  get phoneTimers() {
    return [...this.timers].filter((timer) => timer.onPhone).length;
  }

  async advance(ms) {
    const end = this.now + ms;
    await settle();
    for (let timer = this.next(end); timer; timer = this.next(end)) {
      this.timers.delete(timer);
      this.now = Math.max(this.now, timer.at);
      timer.run();
      await settle();
    }
    this.now = end;
  }

  /** Moves time on until the promise settles, and gives its outcome. */
  async until(promise, limitMs = 600_000) {
    let done = false;
    const finish = () => (done = true);
    promise.then(finish, finish);
    const end = this.now + limitMs;
    await settle();
    for (let timer = this.next(end); timer && !done; timer = this.next(end)) {
      await this.advance(Math.max(0, timer.at - this.now));
    }
    if (!done) throw new Error(`Still waiting after ${limitMs} ms`);
    return promise;
  }

  next(end) {
    let first;
    for (const timer of this.timers) {
      const runs = timer.at <= end && !(timer.onPhone && this.frozen);
      if (runs && (!first || timer.at < first.at)) first = timer;
    }
    return first;
  }
}
