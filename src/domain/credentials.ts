import {z} from 'zod';

import {
  zLoginRequest,
  zResetPasswordRequest,
  zSignupRequest,
} from '@/api/generated/zod.gen';

export const RESET_CODE_DIGIT_COUNT = 8;

const {minLength, maxLength} = zSignupRequest.shape.password;

export const NEW_PASSWORD_LIMITS = {minLength, maxLength};

// Keyboards append a space to a suggested address.
const emailSchema = z.string().trim().pipe(zLoginRequest.shape.email);

export const signInFormSchema = zLoginRequest.extend({email: emailSchema});

export const signUpFormSchema = z.object({
  email: emailSchema,
  password: zSignupRequest.shape.password,
  isProfileSynced: z.boolean(),
});

export const resetEmailFormSchema = z.object({email: emailSchema});

export const resetCodeFormSchema = z.object({
  // An incomplete code is not sent, because the server would count it as a guess.
  code: zResetPasswordRequest.shape.code.refine(
    code => code.replace(/\D/g, '').length === RESET_CODE_DIGIT_COUNT,
  ),
  password: zResetPasswordRequest.shape.password,
});
