// Preloaded into a server, its threads and its children: prints where each connection goes.
const { writeSync } = process.getBuiltinModule('node:fs');
const { Socket } = process.getBuiltinModule('node:net');

const { connect } = Socket.prototype;
Socket.prototype.connect = function (...given) {
  const [first, second] = given.flat();
  const { port, host } = typeof first === 'object' ? first : { port: first, host: second };
  if (Number(port)) writeSync(2, `connecting to ${host}:${port}\n`);
  return connect.apply(this, given);
};
