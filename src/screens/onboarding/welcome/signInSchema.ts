import { boolean, type InferType, object, string } from 'yup';
import { parseIdentifier, type SignInMethod } from '../../../utils/identifier';

const consentSchema = boolean().defined().oneOf([true], 'consent_required');

/** Error messages are codes for `translateError`. The context supplies the selected `method`. */
export const signInSchema = object({
  identifier: string()
    .defined()
    .test((text, { options, createError }) => {
      const { method } = options.context as { method: SignInMethod };
      return (
        parseIdentifier(method, text) !== null ||
        createError({ message: `invalid_${method}` })
      );
    }),
  terms: consentSchema,
  privacy: consentSchema,
});

export type SignInValues = InferType<typeof signInSchema>;
