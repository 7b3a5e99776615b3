import { z } from 'zod';

// Zod would try to compile its schemas, which the content security policy forbids and reports.
z.config({ jitless: true });
