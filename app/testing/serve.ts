import { startServer } from '../../server/testing';

/** Runs the real server for a native test, in a process that keeps what Hermes lacks. */
startServer().then(server => {
  process.send(server.url);
  process.on('disconnect', server.close);
});
