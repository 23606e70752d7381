import { createValueStore } from '@/storage';
import { timestampSchema } from '@/storage/fieldSchemas';

/** When this phone last passed a backup to the share sheet. Null if it never has. */
export const lastExportStore = createValueStore({
  name: 'lastExport',
  schema: timestampSchema,
  isExported: false,
});
