import { z } from 'zod';

// Zod compiles each schema when it is first used, which without a JIT costs a start more than it
// saves. Schemas read this as they are made, so it is the entry's first import.
z.config({ jitless: true });
