/** The browser's address bar names the server. */
export const ServerRow = () => null;
