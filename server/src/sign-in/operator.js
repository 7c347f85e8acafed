import { OPERATOR } from '../platform/audit.js';
import {
  checkSettingsShape,
  prepareSettings,
} from './settings/settingsInput.js';
import { describeSettings, goLive } from './settings/settingsStore.js';

export { createSetupLink } from './settings/setupLink.js';

/** Makes `input` the tenant's live settings, untested, and returns them without secrets. */
export const setSignOn = async (context, tenant, input) => {
  checkSettingsShape(input);
  const settings = await prepareSettings(context, tenant.id, input);
  await context
    .asTenant(tenant.id)
    .transact(tx => goLive(tx, OPERATOR, settings));
  return describeSettings(settings);
};
