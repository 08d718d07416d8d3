import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ValueRow } from '@/components/ValueRow';
import { formatDate } from '@/lib/formatDate';
import { formatCount } from '@/lib/text';
import { useLocale } from '@/services/ServicesContext';

import { formatItemPrice, shortenUrl } from '../describeReturn';
import type { ReturnFields } from '../returnActions';
import type { EditableField } from './FieldEditor';

interface FieldRowsProps {
  fields: ReturnFields;
  onEdit(field: EditableField): void;
}

export function FieldRows({ fields, onEdit }: FieldRowsProps): ReactElement {
  const locale = useLocale();

  return (
    <ListGroup>
      <ValueRow label="Store" value={fields.storeName || null} onPress={() => onEdit('store')} />
      <ValueRow
        label="Price"
        value={formatItemPrice(fields, locale)}
        onPress={() => onEdit('price')}
      />
      <ValueRow
        label="Purchase date"
        value={formatDate(fields.purchaseDate, locale, 'shortWithYear')}
        onPress={() => onEdit('purchaseDate')}
      />
      <ValueRow
        label="Return window"
        value={formatCount(fields.windowDays, 'day')}
        onPress={() => onEdit('window')}
      />
      <ValueRow
        label="Link"
        value={fields.url && shortenUrl(fields.url)}
        onPress={() => onEdit('link')}
      />
    </ListGroup>
  );
}
