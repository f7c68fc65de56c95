import {joiResolver} from '@hookform/resolvers/joi';
import Joi from 'joi';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {
  extractPastedTag,
  findTagProblem,
  MAX_TAG_LENGTH,
  MIN_TAG_LENGTH,
  normalizeTag,
  TAG_ALPHABET,
} from '~/domain/playerTag';
import {i18n} from '~/i18n/i18n';

export interface TagFormValues {
  tag: string;
}

function validateTag(
  input: string,
  helpers: Joi.CustomHelpers,
): string | Joi.ErrorReport {
  const tag = normalizeTag(extractPastedTag(input));
  const problem = findTagProblem(tag);
  if (!problem) {
    return tag;
  }
  const text = i18n.t(`onboarding.tag.problems.${problem.kind}`, {
    character: 'character' in problem ? problem.character : '',
    alphabet: [...TAG_ALPHABET].join('\u00A0'),
    minLength: MIN_TAG_LENGTH,
    maxLength: MAX_TAG_LENGTH,
  });
  // `text` quotes the user's input, so it is passed as a value and not as a Joi template.
  return helpers.message({custom: '{#text}'}, {text});
}

const resolver = joiResolver(
  Joi.object<TagFormValues>({tag: Joi.any().custom(validateTag)}),
);

/** The form of a `TagField`. `handleSubmit` passes the normalised tag, with `#`. */
export function useTagForm(): UseFormReturn<TagFormValues> {
  return useForm<TagFormValues>({defaultValues: {tag: ''}, resolver});
}
