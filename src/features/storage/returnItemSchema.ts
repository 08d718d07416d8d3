import { z } from 'zod';

import { MAX_TITLE_LENGTH } from '@/features/productPage/normalizeTitle';
import { MAX_URL_LENGTH } from '@/features/productPage/parseRequestableUrl';
import { MAX_PRICE } from '@/lib/money';
import { countCodePoints } from '@/lib/text';

export const MAX_STORE_NAME_LENGTH = 253;

export const MAX_WINDOW_DAYS = 365;
export const MIN_PURCHASE_DATE = '2000-01-01';
const MAX_PURCHASE_DATE = '2999-12-31';

export const calendarDateSchema = z.iso.date();
export const instantSchema = z.iso.datetime({ offset: true });

export const titleSchema = z
  .string()
  .regex(/\S/)
  .refine(
    (title) => title.length <= MAX_TITLE_LENGTH || countCodePoints(title) <= MAX_TITLE_LENGTH,
    {
      error: `title must have at most ${MAX_TITLE_LENGTH} code points`,
    },
  );

export const windowDaysSchema = z.int().min(1).max(MAX_WINDOW_DAYS);

const webUrlSchema = z
  .string()
  .max(MAX_URL_LENGTH)
  .regex(/^https?:\/\//i);

export const returnItemSchema = z.object({
  id: z.guid(),
  url: webUrlSchema.nullable(),
  title: titleSchema,
  storeId: z.string().max(100).nullable(),
  storeName: z.string().max(MAX_STORE_NAME_LENGTH),
  price: z.number().min(0).max(MAX_PRICE).nullable(),
  currency: z.string().regex(/^[A-Z]{3}$/),
  imageUrl: webUrlSchema.nullable(),
  purchaseDate: calendarDateSchema.refine(
    (date) => date >= MIN_PURCHASE_DATE && date <= MAX_PURCHASE_DATE,
    { error: `purchaseDate must be between ${MIN_PURCHASE_DATE} and ${MAX_PURCHASE_DATE}` },
  ),
  windowDays: windowDaysSchema,
  deadline: calendarDateSchema,
  status: z.enum(['open', 'done']),
  doneAt: instantSchema.nullable(),
  receiptPhotoPath: z.string().max(1024).nullable(),
  notificationIds: z.array(z.string()),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export type ReturnItem = z.infer<typeof returnItemSchema>;
