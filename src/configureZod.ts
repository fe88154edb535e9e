import { config } from 'zod';

// By default zod compiles parsers with `new Function`, which the content security policy forbids.
config({ jitless: true });
