import { z } from 'zod';

import { defineStoredValue } from '@/storage/stored-value';

export const DISCLAIMER_ACCEPTED_AT = defineStoredValue({
  name: 'disclaimerAcceptedAt',
  scope: 'device',
  schema: z.iso.datetime().nullable(),
  defaultValue: null,
});
