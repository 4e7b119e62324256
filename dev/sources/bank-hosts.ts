import { BANK_NAMES, bankInstrumentId, type Metal } from '@kesedar/core/market';
import type { SimulatedHosts } from '../gateway';
import type { SimulatedMarket } from './model';
import { english, htmlPage, htmlTable, turkish } from './wire';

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
            BuyPrice: bid.toFixed(4).replace('.', ','),
            SellPrice: ask.toFixed(4).replace('.', ','),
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
      const rows = rowsOf('dunya-katilim', names).map(({ code, bid, ask }) => [
        code,
        english(bid, 4),
        english(ask, 4),
      ]);
      return htmlPage(htmlTable(['Döviz', 'Alış', 'Satış'], rows));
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
