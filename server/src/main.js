import { serve } from './serve.js';

await serve({ clock: Date });
