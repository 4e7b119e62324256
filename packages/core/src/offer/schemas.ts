import { z } from 'zod';
import { instantSchema } from '../schema';
import { productKeySchema } from './products';

const liraSchema = z.number().positive();

export const PAYMENT_METHODS = ['transfer', 'card'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const sellerOfferSchema = z.object({
  sellerId: z.string(),
  sellerName: z.string(),
  sellerKind: z.enum(['shop', 'marketplace', 'counter']),
  merchant: z.string().optional().describe('Who sells it on a marketplace, where the page says'),
  productKey: productKeySchema,
  variant: z
    .enum(['995', '999.9', 'old', 'new'])
    .optional()
    .describe("A bar's fineness or a coin's date, where the title says"),
  title: z.string(),
  price: liraSchema.describe('The transfer price, or the only price that the seller shows'),
  cardPrice: liraSchema.optional(),
  transferPrice: liraSchema.optional(),
  buyBackPrice: liraSchema.optional(),
  url: z.string().startsWith('https://'),
  at: instantSchema,
  frozen: z.boolean().optional().describe('The price has stood still since `at` while gold moved'),
});
export type SellerOffer = z.infer<typeof sellerOfferSchema>;

export const offersQuerySchema = z.object({ productKey: productKeySchema });

export const offerBoardSchema = z.object({
  offers: z
    .array(sellerOfferSchema)
    .describe("Each seller's cheapest listing of each product, and its cheapest by card if other"),
  unreachable: z.array(z.object({ sellerName: z.string(), products: z.array(productKeySchema) })),
});
export type OfferBoard = z.infer<typeof offerBoardSchema>;
