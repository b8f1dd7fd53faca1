// This entry point has no data. The package's own, which runs to the year 2499, is 700 kB.
import moment from 'moment-timezone/moment-timezone.js';
import zoneData from './zoneData.json' with { type: 'json' };

moment.tz.load(zoneData);

export { moment };
