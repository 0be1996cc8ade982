/**
 * Metro minifies one file at a time, and Terser names variables after the letters that are most common in that file.
 * With the same names in every file, like code reads alike, and Brotli sends it once.
 */
const minify = require('metro-minify-terser');

const LETTERS = 'etnrsoiaulcdfphmgvbyxwSTCPEkRAIjMDOLN_FBVHUzWGKqYJXZQ$';

const nameAt = (index) =>
  index < 0 ? '' : LETTERS[index % LETTERS.length] + nameAt(Math.floor(index / LETTERS.length) - 1);

module.exports = ({ config, ...file }) =>
  minify({
    ...file,
    // Metro reserves the names of a module's parameters, but they too differ from file to file.
    reserved: [],
    config: { ...config, mangle: { ...config.mangle, nth_identifier: { get: nameAt } } },
  });
