import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import type { ReturnItem } from '@/features/storage/returnItemSchema';
import { useActionMutation } from '@/features/storage/useActionMutation';
import type { PhotoSource } from '@/services/files';

import { captureReceipt, type CaptureResult, hasPickedPhoto } from '../receiptActions';

const SOURCES = [
  {
    source: 'camera',
    icon: 'camera-outline',
    title: 'Take a photo',
    subtitle: 'Lay the receipt flat, in good light',
  },
  {
    source: 'library',
    icon: 'image-outline',
    title: 'Choose from library',
    subtitle: 'A photo or a screenshot of your order',
  },
] as const satisfies readonly { source: PhotoSource; [detail: string]: string }[];

function describeAccessProblem({ camera, library }: CaptureResult): string | null {
  if (camera === 'denied' && library === 'denied') {
    return 'Keepby can’t use your camera or your photos. Allow one of them to add a receipt.';
  }
  if (library === 'denied') return 'Keepby can’t use your photos. Allow access to choose one.';
  if (camera === 'denied')
    return 'Camera access is off. Choose from your library, or allow the camera.';
  if (camera === 'unavailable')
    return 'The camera isn’t available. Choose from your library instead.';
  return library === 'unavailable' ? 'Your photo library isn’t available right now.' : null;
}

interface PhotoSourceSheetProps {
  item: ReturnItem;
  onAttached(): void;
  onClose(): void;
}

/** Stays open under the system picker, because iOS cannot present one while a sheet closes. */
export function PhotoSourceSheet({
  item,
  onAttached,
  onClose,
}: PhotoSourceSheetProps): ReactElement {
  const capture = useActionMutation('captureReceipt', captureReceipt, {
    onSuccess(result) {
      if (!hasPickedPhoto(result)) return;
      onClose();
      onAttached();
    },
  });
  const opening = useActionMutation('openAppSettings', ({ links }) => links.openAppSettings());
  const result = capture.data ?? {};
  const accessProblem = describeAccessProblem(result);
  const isDenied = result.camera === 'denied' || result.library === 'denied';
  const openingError = opening.isError ? 'Couldn’t open your phone’s settings.' : undefined;

  return (
    <Sheet
      title={item.receiptPhotoPath === null ? 'Add receipt' : 'Replace receipt'}
      error={
        capture.isError
          ? 'Couldn’t add the photo. Nothing has changed, so you can try again.'
          : openingError
      }
      onClose={onClose}
    >
      {accessProblem !== null && (
        <Banner
          icon="camera-off-outline"
          tone={result.library === 'denied' ? 'danger' : 'neutral'}
          message={accessProblem}
          action={isDenied ? { label: 'Settings', onPress: () => opening.mutate() } : undefined}
        />
      )}
      <ListGroup>
        {SOURCES.map(({ source, ...row }) => (
          <ListRow
            key={source}
            {...row}
            isBusy={capture.isPending && capture.variables.source === source}
            isDisabled={capture.isPending}
            onPress={() => capture.mutate({ itemId: item.id, source })}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
