import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { parseProductLink } from '@/features/productPage/parseProductLink';
import { useActionMutation } from '@/features/storage/useActionMutation';
import { countInsertedCharacters } from '@/lib/text';
import { useToday } from '@/services/ClockProvider';
import { useLocale, useServices } from '@/services/ServicesContext';
import type { StorePreset } from '@/services/storePreset';

import { shortenUrl } from '../describeReturn';
import type { NewReturn } from '../returnActions';
import { buildDraft, type Draft, type DraftEdits, type DraftErrors, validateDraft } from './draft';
import { INVALID_LINK_MESSAGE } from './fieldParsers';
import { type ProductLinkState, useProductLink } from './useProductLink';

/** More characters than this in one change were pasted with the system menu. */
const MAX_TYPED_LENGTH = 8;

export interface AddForm {
  draft: Draft;
  store: StorePreset | null;
  errors: DraftErrors;
  /** Shown beside Save, since the invalid fields may be scrolled out of view. */
  errorSummary: string | undefined;
  productLink: ProductLinkState;
  /** False until a link is submitted or skipped. */
  showsDetails: boolean;
  hasChanges: boolean;
  /** True when the link field holds text that has not been submitted. */
  hasUnreadLink: boolean;
  edit(edits: DraftEdits): void;
  changeLinkText(text: string): void;
  pasteLink(): void;
  readLink(): void;
  skipLink(): void;
  /** Returns the item to create, or null after revealing the field errors. Needs no unread link. */
  submit(): NewReturn | null;
}

export function useAddForm(initialLinkText: string): AddForm {
  const { localization, storePresets } = useServices();
  const environment = {
    today: useToday(),
    locale: useLocale(),
    deviceCurrency: localization.getCurrency(),
    presets: storePresets,
  };
  const [id] = useState(() => createUuid());
  const [edits, setEdits] = useState<DraftEdits>({ linkText: initialLinkText });
  const [linkError, setLinkError] = useState<string>();
  const [showsDetails, setShowsDetails] = useState(false);
  const [showsErrors, setShowsErrors] = useState(false);
  const productLink = useProductLink();
  const { link, details } = productLink;
  const { draft, store } = buildDraft(edits, details, environment);

  function edit(newEdits: DraftEdits): void {
    setEdits((previousEdits) => ({ ...previousEdits, ...newEdits }));
  }

  function submitLinkText(text: string): void {
    const url = parseProductLink(text)?.url;
    edit({ linkText: url === undefined ? text : shortenUrl(url) });
    setLinkError(url === undefined ? INVALID_LINK_MESSAGE : undefined);
    if (url === undefined) return;
    if (url !== link?.url) productLink.submitLink({ url, text });
    else if (productLink.status === 'failed') productLink.retry();
    setShowsDetails(true);
  }

  function changeLinkText(text: string): void {
    const isPasted = countInsertedCharacters(draft.linkText, text) > MAX_TYPED_LENGTH;
    if (isPasted && parseProductLink(text)) return submitLinkText(text);
    edit({ linkText: text });
    setLinkError(undefined);
  }

  const pasting = useActionMutation('readClipboard', ({ clipboard }) => clipboard.readText(), {
    onSuccess(text) {
      if (text.trim() === '') setLinkError('Nothing to paste. Copy the product’s link first.');
      else if (parseProductLink(text)) submitLinkText(text);
      else
        setLinkError('What you copied has no store link. Copy the product’s link and try again.');
    },
    onError: () => setLinkError('Couldn’t paste. Touch and hold the field to paste instead.'),
  });

  function skipLink(): void {
    edit({ linkText: '' });
    setLinkError(undefined);
    setShowsDetails(true);
  }

  // The field shows the submitted link in short form, so its full URL is what gets saved.
  const showsSubmittedLink = link !== null && draft.linkText === shortenUrl(link.url);
  const { fields, errors } = validateDraft(draft, environment);

  function submit(): NewReturn | null {
    setShowsErrors(true);
    if (!fields) return null;
    const url = showsSubmittedLink && details ? details.url : null;
    return { ...fields, id, url, storeId: store?.id ?? null, imageUrl: details?.imageUrl ?? null };
  }

  const visibleErrors = showsErrors ? errors : {};
  const errorCount = Object.values(visibleErrors).filter(Boolean).length;
  return {
    draft,
    errorSummary:
      errorCount > 0
        ? `Fix the ${errorCount === 1 ? 'marked field' : `${errorCount} marked fields`}, then save.`
        : undefined,
    store,
    errors: { ...visibleErrors, linkText: linkError },
    productLink,
    showsDetails,
    hasChanges: draft.linkText !== '' || link !== null || Object.keys(edits).length > 1,
    hasUnreadLink: draft.linkText.trim() !== '' && !showsSubmittedLink,
    edit,
    changeLinkText,
    pasteLink: () => pasting.mutate(),
    readLink: () => submitLinkText(draft.linkText),
    skipLink,
    submit,
  };
}
