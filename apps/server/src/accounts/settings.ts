import { z } from 'zod';

const appleId = z.string().regex(/^[A-Z0-9]{10}$/, 'must be the 10 capitals and digits that Apple shows');

export const accountSettings = {
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./, error: 'must look like smtps://user:password@host:465' })
    .optional(),
  MAIL_FROM: z
    .string()
    .regex(/^[^\r\n]+@[^\r\n]+$/, 'must be an address, such as JLPT Reading <hello@example.com>')
    .optional(),
  APPLE_BUNDLE_ID: z.string().optional(),
  APPLE_TEAM_ID: appleId.optional(),
  APPLE_SIGN_IN_KEY_ID: appleId.optional(),
  APPLE_SIGN_IN_KEY_FILE: z.string().optional(),
};

type Name = keyof typeof accountSettings;

const NEEDED_WITH: [given: Name, needed: Name[]][] = [
  ['SMTP_URL', ['MAIL_FROM']],
  ['APPLE_SIGN_IN_KEY_ID', ['APPLE_SIGN_IN_KEY_FILE']],
  ['APPLE_SIGN_IN_KEY_FILE', ['APPLE_SIGN_IN_KEY_ID', 'APPLE_TEAM_ID', 'APPLE_BUNDLE_ID']],
];

export function checkAccountSettings(settings: Partial<Record<Name, string>>, context: z.RefinementCtx): void {
  for (const [given, needed] of NEEDED_WITH) {
    const missing = settings[given] && needed.find(name => !settings[name]);
    if (missing) context.addIssue({ code: 'custom', path: [missing], message: `must be set along with ${given}` });
  }
}
