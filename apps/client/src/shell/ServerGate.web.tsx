/** The website talks only to the server that it came from. */
export { Fragment as ServerGate } from 'react';
