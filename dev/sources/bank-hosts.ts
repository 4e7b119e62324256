import { BANK_NAMES, bankInstrumentId, type Metal } from '@kesedar/core/market';
import type { SimulatedHosts } from '../gateway';
import type { SimulatedMarket } from './model';
import { english, htmlPage, htmlTable, turkish } from './wire';

const ISO_CODES = { gold: 'XAU', silver: 'XAG' };

const ungrouped = (price: number) => price.toFixed(4).replace('.', ',');

const rateTable = (rows: { code: string; bid: number; ask: number }[], written = ungrouped) =>
  htmlTable(
    ['Döviz', 'Alış', 'Satış'],
    rows.map(({ code, bid, ask }) => [code, written(bid), written(ask)])
  );

export function bankHosts({ quote, now }: SimulatedMarket): SimulatedHosts {
  const rowsOf = (bank: string, codes: Partial<Record<Metal, string>>) =>
    Object.entries(codes).map(([metal, code]) => ({
      code,
      ...quote(bankInstrumentId(bank, metal as Metal)),
    }));

  return {
    'altin.doviz.com'({ url }) {
      const metal = url.pathname === '/gumus' ? 'silver' : 'gold';
      const rows = [['harem', 'Harem'] as const, ...BANK_NAMES].map(([slug, name]) => {
        const { bid, ask } = quote(bankInstrumentId(slug, metal));
        return [
          `<a href="https://altin.doviz.com/${slug}${url.pathname}">${name}</a>`,
          ...[bid, ask, ask - bid].map((figure) => turkish(figure)),
          `%${turkish((ask / bid - 1) * 100)}`,
        ];
      });
      return htmlPage(htmlTable(['Banka', 'Alış', 'Satış', 'Makas', 'Makas (%)'], rows));
    },

    'www.kuveytturk.com.tr': () =>
      rowsOf('kuveyt-turk', { gold: 'ALT (gr)', silver: 'GMS (gr)' }).map(({ code, bid, ask }) => ({
        CurrencyCode: code,
        BuyRate: bid,
        SellRate: ask,
      })),

    'www.turkiyefinans.com.tr': () => ({
      GetExchangeRatesResult: {
        Data: rowsOf('turkiye-finans', { gold: 'YAU', silver: 'YAG' }).map(
          ({ code, bid, ask }) => ({
            CurrencyCode: code,
            BuyPrice: ungrouped(bid),
            SellPrice: ungrouped(ask),
            Date: `/Date(${now()}+0300)/`,
          })
        ),
      },
    }),

    'hayatfinans.com.tr': () => ({
      isSuccessful: true,
      data: rowsOf('hayat-finans', { gold: 'ALT (gr)' }).map(({ code, bid, ask }) => ({
        currencyShortCode: code,
        currencyBid: bid,
        currencyAsk: ask,
      })),
    }),

    'dunyakatilim.com.tr'() {
      const names = { gold: 'Alt&#x131;n (XAU)', silver: 'G&#xFC;m&#xFC;&#x15F; (XAG)' };
      return htmlPage(rateTable(rowsOf('dunya-katilim', names), (price) => english(price, 4)));
    },

    'www.akbank.com': () => ({
      d: {
        Data: {
          DovizKurlari: rowsOf('akbank', ISO_CODES).map(({ code, bid, ask }) => ({
            AlfaKod: code,
            DovizAlis: ungrouped(bid),
            DovizSatis: ungrouped(ask),
          })),
        },
      },
    }),

    'www.albaraka.com.tr': () =>
      htmlPage(rateTable(rowsOf('albaraka-turk', { gold: 'Altın (XAU)', silver: 'Gümüş (XAG)' }))),

    'www.yapikredi.com.tr'({ url }) {
      const row = rowsOf('yapikredi', ISO_CODES).find(
        ({ code }) => code === url.searchParams.get('currency')
      );
      return (
        row &&
        `<Result><Exchange Buy="${ungrouped(row.bid)}" Sale="${ungrouped(row.ask)}"/></Result>`
      );
    },

    'www.ziraatbank.com.tr'() {
      const online = rowsOf('ziraat-bankasi', {
        gold: 'A02 ALTIN (1000/1000)',
        silver: 'G02 GUMUS (1000/1000)',
      });
      const counter = online.map((row) => ({ ...row, ask: row.ask * 1.01 }));
      return htmlPage(rateTable(counter) + rateTable(online));
    },

    'www.enpara.com': () =>
      htmlPage(
        rowsOf('enpara', { gold: 'Alt&#305;n (gram)', silver: 'G&uuml;m&uuml;&#351; (gram)' })
          .flatMap(({ code, bid, ask }) => [code, `${turkish(bid)} TL`, `${turkish(ask)} TL`])
          .map((text) => `<span>${text}</span>`)
          .join('')
      ),
  };
}
