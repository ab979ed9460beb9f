// Replaces global.css, which only Metro can compile. Tests therefore see no Tailwind styles.
module.exports = {};
