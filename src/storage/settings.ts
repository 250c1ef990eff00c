import { DEFAULT_SETTINGS, settingsSchema } from '../core/model/settings';
import { defineDocument } from './document';

export const settingsDocument = defineDocument({
  name: 'settings',
  schema: settingsSchema,
  defaults: DEFAULT_SETTINGS,
});
