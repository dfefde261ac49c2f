// Loaded into each server under test, so that the server's own code needs no test hooks.
const { Socket } = require('node:net');

const realNow = Date.now;
let offsetMs = Number(process.env.TEST_CLOCK_OFFSET_MS ?? 0);
Date.now = () => realNow() + offsetMs;

process.on('message', (message) => {
  offsetMs = message.offsetMs;
  process.send('clock set');
});
process.on('disconnect', () => process.exit(1));

// Whatever a library tries, it reaches nothing but this machine and the test database.
const database = process.env.DATABASE_URL && new URL(process.env.DATABASE_URL).hostname;
const { connect } = Socket.prototype;
Socket.prototype.connect = function (...args) {
  const [first, second] = args.flat();
  const host = typeof first === 'object' ? first.host : second;
  if (typeof host === 'string' && host !== '127.0.0.1' && host !== database) {
    console.error(`Blocked a connection to ${host}`);
    process.exit(70);
  }
  return connect.apply(this, args);
};
