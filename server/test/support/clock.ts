/** The time that the fake stores, the devices and the servers under test share. */
export class Clock {
  offsetMs = 0;
  private lastStamp = 0;

  now() {
    return Date.now() + this.offsetMs;
  }

  /** A signing time, later than every one before it. */
  stamp() {
    this.lastStamp = Math.max(this.now(), this.lastStamp + 1);
    return this.lastStamp;
  }
}
