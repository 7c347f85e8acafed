// The server's entry, with a stand-in calendar's addresses handed in.
import { serve } from '../../src/serve.js';

await serve({ clock: Date, calendarEndpoints: JSON.parse(process.argv[2]) });
