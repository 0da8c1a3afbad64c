// Serves a web export on loopback the way a static host does: every unknown path gets index.html.
import { createServer } from 'node:http';

import sirv from 'sirv';

const [directory, port] = process.argv.slice(2);
createServer(sirv(directory, { single: true, etag: true })).listen(Number(port), 'localhost');
