/**
 * npm runs `prepare` after every `npm ci`, where a build would only be slow. But it is also the one script that
 * runs for a git URL, which gets no `prepack`. npm marks that install, in its temporary clone, with this variable.
 */
if (process.env._PACOTE_NO_PREPARE_) await import('./build-package.js');
