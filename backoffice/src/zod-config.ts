import { z } from 'zod';

// The content security policy forbids `eval`. zod reads this setting as each schema is defined.
z.config({ jitless: true });
