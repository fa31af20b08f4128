// @date-fns/tz reads UTC offsets from Intl.DateTimeFormat, which is incomplete on Hermes. Each polyfill needs the
// ones above it. The forced variants skip feature detection, which is slow on Android.
// After this, Intl formats in English only and defaults to UTC: format dates for display with date-fns.
import '@formatjs/intl-getcanonicallocales/polyfill-force.js';
import '@formatjs/intl-locale/polyfill-force.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-numberformat/polyfill-force.js';
import '@formatjs/intl-numberformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
