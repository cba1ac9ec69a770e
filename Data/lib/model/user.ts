import * as z from 'zod';

import { i18n } from '../language/i18n';
import { LANGUAGES } from '../language/languages';
import { openEnum } from '../open-enum';
import { idSchema, instantSchema, lineSchema, textSchema } from './fields';
import { FORMER_USER, passesForFormerUser } from './former-user';
import { isNameOfKey } from './key-name';
import { mailOutcomeSchema } from './mail';

export const ROLES = ['admin', 'operator', 'viewer'] as const;
export const roleSchema = z.enum(ROLES, {
  error: () => i18n.t('Role must be admin, operator or viewer'),
});
export type Role = z.infer<typeof roleSchema>;

export const emailSchema = lineSchema(() => i18n.t('E-mail address'), 254)
  .toLowerCase()
  .regex(z.regexes.html5Email, {
    error: () => i18n.t('Enter an e-mail address such as name@company.com'),
  });

export const displayNameSchema = lineSchema(
  () => i18n.t({ id: 'Name [of a person]', message: 'Name' }),
  60,
)
  .refine(name => !passesForFormerUser(name), {
    error: () =>
      i18n.t(
        '“{formerUser}” stands for someone who has been removed. Choose another name',
        { formerUser: FORMER_USER() },
      ),
  })
  .refine(name => !isNameOfKey(name), {
    error: () =>
      i18n.t(
        'A name that starts with “API:” stands for an API key. Choose another name',
      ),
  });

export const passwordSchema = textSchema(() => i18n.t('Password'))
  .min(1, { error: () => i18n.t('Password is required') })
  .max(200, {
    error: () => i18n.t('Password may have at most 200 characters'),
  });

export const MIN_PASSWORD_LENGTH = 8;

export const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH, {
  error: () =>
    i18n.t('Password must have at least {least} characters', {
      least: MIN_PASSWORD_LENGTH,
    }),
});

/** A mailed code. People paste the whole link as often as the code, so both work. */
export const mailedCodeSchema = lineSchema(
  () => i18n.t({ id: 'Code [from a mail]', message: 'Code' }),
  2000,
).overwrite(text => /code=([\w-]+)/.exec(text)?.[1] ?? text);

/** What comes with an invitation, beside the role. */
const placeSchema = z.object({
  /** A viewer with a customer sees only that customer's submitted and closed shipments. */
  customerId: idSchema.nullable().default(null),
  /** Where their new shipments start, and their list opens. */
  homeSiteId: idSchema.nullable().default(null),
});
export type Place = z.infer<typeof placeSchema>;

/** One that is left out stays as it was. */
export const placeEditSchema = z.object({
  customerId: idSchema.nullable().optional(),
  homeSiteId: idSchema.nullable().optional(),
});

export const userSchema = z
  .object({
    id: idSchema,
    /** Null until the user founds or joins an organisation. */
    orgId: idSchema.nullable(),
    displayName: z.string(),
    /** Empty for someone who has none, and works only on shared devices. */
    email: z.string(),
    role: openEnum(ROLES),
    active: z.boolean(),
    ...placeSchema.shape,
    /** Whether this admin is mailed when a shipment at their home site gets an exception. */
    mailOnException: z.boolean().default(false),
    /** After this day they cannot work, but stay `active`, so that their work keeps their name. */
    lastDay: z.string().nullable().default(null),
    /** A `first` PIN came from an admin, and must be changed before they can work. */
    pinState: openEnum(['none', 'first', 'chosen']).default('none'),
    /** Null for the language of the device that they are using. */
    language: openEnum(LANGUAGES).nullable().default(null),
    /** True for the session of a shared device, which is no person. The id and name are then the device's. */
    isDevice: z.boolean().optional(),
    /** True for an API key, which is no person either. */
    isKey: z.boolean().optional(),
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

/** What every member may know of a colleague. */
export const personSchema = userSchema
  .pick({ id: true, displayName: true, active: true })
  .meta({ id: 'Person' });
export type Person = z.infer<typeof personSchema>;

/** The name under which someone's work appears. */
export function shownName(
  person: Pick<Person, 'displayName' | 'active'> | undefined,
): string {
  return person?.active ? person.displayName : FORMER_USER();
}

export const sessionSchema = z
  .object({
    accessToken: z.string(),
    refreshToken: z.string(),
    user: userSchema,
  })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;

export const invitationSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    role: openEnum(ROLES),
    ...placeSchema.shape,
    /** The admin who last sent it. It is withdrawn when they stop being one. */
    invitedBy: idSchema.nullable().default(null),
    createdAt: instantSchema,
    expiresAt: instantSchema,
    ...mailOutcomeSchema.shape,
  })
  .meta({ id: 'Invitation' });
export type Invitation = z.infer<typeof invitationSchema>;

/** What a mailed link is for. Holding its code proves the address, so this may say whether it has an account. */
export const codeDetailsSchema = z
  .object({
    email: z.string(),
    hasAccount: z.boolean(),
    /** Null for a sign-up or reset code. */
    invitedTo: z
      .object({ organisationName: z.string(), role: openEnum(ROLES) })
      .nullable(),
  })
  .meta({ id: 'CodeDetails' });
export type CodeDetails = z.infer<typeof codeDetailsSchema>;
