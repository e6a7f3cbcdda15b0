import { z } from 'zod';
import { grade, language, name } from '../rows/fields';
import { schoolSchema } from '../rows/school';
import { STAFF_ROLES, userSchema } from '../rows/user';
import { typedCode } from './codes';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

export const email = z.string().trim().toLowerCase().min(1).max(254).pipe(z.email());

/** What a pupil with no email signs in with. It has no "@", so it is never taken for an email. */
export const username = z
  .string()
  .trim()
  .toLowerCase()
  .normalize()
  .min(3)
  .max(30)
  .refine((value) => /^[\p{L}\p{M}\p{Nd}._-]*$/u.test(value), { params: { problem: 'username' } });

// Two keyboards can encode one Indic letter differently.
export const password = z.string().normalize().min(1).max(MAX_PASSWORD_LENGTH);
export const newPassword = z.string().normalize().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

export const signInSchema = z.union([
  z.object({ email, password }),
  z.object({ username, password }),
]);

export type SignIn = z.infer<typeof signInSchema>;

export const personSchema = z.object({
  email,
  password: newPassword,
  name,
  language: language.optional(),
});

export type Person = z.infer<typeof personSchema>;

const staffRole = z.enum(STAFF_ROLES);

/** What each way of signing up asks for, after the person's own details. */
export const signUpSteps = {
  newSchool: z.object({
    role: staffRole,
    school: schoolSchema.pick({ name: true, board: true, country: true }),
  }),
  /** The account gets the role that the invitation names, whichever was asked for. */
  invited: z.object({ role: staffRole, invitationCode: typedCode('invitation') }),
  student: z.object({
    role: z.literal('student'),
    grade,
    board: name,
    classCode: typedCode('class', 'slip').optional(),
  }),
  parent: z.object({ role: z.literal('parent'), linkCode: typedCode('parentLink') }),
};

export const signUpSchema = z.union([
  personSchema.extend(signUpSteps.newSchool.shape),
  personSchema.extend(signUpSteps.invited.shape),
  personSchema.extend(signUpSteps.student.shape),
  personSchema.extend(signUpSteps.parent.shape),
]);

export type SignUp = z.infer<typeof signUpSchema>;

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });

export type Tokens = z.infer<typeof tokensSchema>;

export const signedInSchema = tokensSchema.extend({ user: userSchema });

export type SignedIn = z.infer<typeof signedInSchema>;
