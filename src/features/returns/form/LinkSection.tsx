import { type ReactElement, useMemo } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useAnnouncement } from '@/components/useAnnouncement';

import { useStoredData } from '@/features/storage/useStoredData';

import { shortenTitle } from '../describeReturn';
import { findOpenDuplicate } from '../findOpenDuplicate';
import { LinkField } from './TextFields';
import type { AddForm } from './useAddForm';
import type { ProductLinkState } from './useProductLink';

function ReadStatusBanner({ status, details, retry }: ProductLinkState): ReactElement | null {
  useAnnouncement(status === 'complete' ? `Found ${details?.title}` : undefined);
  switch (status) {
    case 'reading':
      return <Banner isBusy message="Reading the product page…" />;
    case 'failed':
      return (
        <Banner
          message="Couldn't read the page — fill in details"
          action={{ label: 'Retry', onPress: retry }}
        />
      );
    case 'partial':
      return (
        <Banner
          message={`The page didn’t show a ${details?.title === null ? 'name' : 'price'}. Add it below.`}
        />
      );
    default:
      return null;
  }
}

interface LinkSectionProps {
  form: AddForm;
  /** True once Save has started, after which the list may hold the new item itself. */
  isSaving: boolean;
}

export function LinkSection({ form, isSaving }: LinkSectionProps): ReactElement {
  const { items } = useStoredData();
  const url = form.productLink.details?.url;
  const duplicate = useMemo(() => url && findOpenDuplicate(items, url), [items, url]);

  return (
    <>
      <LinkField
        value={form.draft.linkText}
        error={form.errors.linkText}
        returnKeyType="go"
        selectTextOnFocus
        onChangeText={form.changeLinkText}
        onSubmitEditing={form.hasUnreadLink ? form.readLink : undefined}
        accessory={<Button label="Paste" variant="tinted" isSmall onPress={form.pasteLink} />}
      />
      <ReadStatusBanner {...form.productLink} />
      {duplicate && !isSaving && (
        <Banner
          icon="content-duplicate"
          message={`“${shortenTitle(duplicate.title)}” is already on your list. You can still add another.`}
        />
      )}
    </>
  );
}
