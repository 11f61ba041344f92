import { z } from 'zod';
import { STORE_SETTING_GROUPS, storeSettings } from '../entitlements/settings';

function wholeNumber(most: number): z.ZodCoercedNumber {
  const rule = `must be a whole number from 1 to ${most}`;
  return z.coerce.number(rule).int(rule).min(1, rule).max(most, rule);
}

export const premiumSettings = {
  ...storeSettings,
  MODEL_URL: z.url({ protocol: /^https?$/, error: 'must look like http://127.0.0.1:8080/v1' }).optional(),
  MODEL_NAME: z.string().optional(),
  MODEL_API_KEY: z.string().optional(),
  MODEL_TIMEOUT_SECONDS: wholeNumber(1800).default(300),
  MODEL_CONCURRENCY: wholeNumber(1000).default(2),
  JMDICT_PATH: z.string().optional(),
};

export function checkPremiumSettings(settings: Record<string, unknown>, context: z.RefinementCtx): void {
  const demand = (given: string | undefined, needed: string[]): void => {
    const missing = given && settings[given] ? needed.find(name => !settings[name]) : undefined;
    if (missing) context.addIssue({ code: 'custom', path: [missing], message: `must be set along with ${given}` });
  };
  for (const group of [...STORE_SETTING_GROUPS, ['MODEL_URL', 'MODEL_NAME']]) {
    demand(
      group.find(name => settings[name]),
      group,
    );
  }
  demand('APP_STORE_KEY_FILE', ['APPLE_BUNDLE_ID']);
}
