import {useState} from 'react';
import {useWatch, type UseFormReturn} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {usePlayerProfile} from '~/api/players';
import type {PlayerProfile} from '~/api/schema';
import {normalizeTag} from '~/domain/playerTag';
import {getErrorMessage} from '~/i18n/getErrorMessage';
import {useIsOnline} from './useIsOnline';
import {useTagForm, type TagFormValues} from './useTagForm';

interface TagLookup {
  form: UseFormReturn<TagFormValues>;
  /** The profile of the submitted tag. */
  profile: PlayerProfile | undefined;
  /** Why the server returned no profile, in the user's words. */
  error: string | undefined;
  isFetching: boolean;
  findPlayer(): Promise<void>;
}

/** The state of a `TagField` that fetches a profile on submit. */
export function useTagLookup(): TagLookup {
  const isOnline = useIsOnline();
  const form = useTagForm();
  const input = useWatch({control: form.control, name: 'tag'});
  const [submittedTag, setSubmittedTag] = useState<string | null>(null);
  // Editing the field discards the result, so that a profile never shows for another tag.
  const lookupTag = normalizeTag(input) === submittedTag ? submittedTag : null;
  if (submittedTag !== lookupTag) {
    setSubmittedTag(null);
  }
  const {data, error, isFetching, refetch} = usePlayerProfile(lookupTag);
  const hasFailed = error !== null && !isFetching && !data && isOnline;

  const findPlayer = form.handleSubmit(({tag}) => {
    Keyboard.dismiss();
    form.setValue('tag', tag);
    setSubmittedTag(tag);
    if (tag === lookupTag) {
      refetch();
    }
  });

  return {
    form,
    profile: data,
    error: hasFailed ? getErrorMessage(error) : undefined,
    isFetching,
    findPlayer,
  };
}
