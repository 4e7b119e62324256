import type { Item } from './stock';

export const lira = (price: number) =>
  `${price.toLocaleString('tr', { minimumFractionDigits: 2 })} TL`;

export const page = (body: string) =>
  `<!doctype html><html lang="tr"><!-- Constructed page --><body>${body}</body></html>`;

export const schemaProduct = ({ title, path, card, soldOut }: Item) => ({
  '@type': 'Product',
  name: title,
  url: path,
  offers: {
    price: String(card),
    priceCurrency: 'TRY',
    availability: `https://schema.org/${soldOut ? 'OutOfStock' : 'InStock'}`,
  },
});

export const jsonScript = (attributes: string, data: unknown) =>
  `<script ${attributes}>${JSON.stringify(data)}</script>`;
