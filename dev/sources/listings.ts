// Real names with made-up figures: the price in January 2027, and its growth over five years.
type Listing = [symbol: string, name: string, price: number, growth: number, swing?: number];

const STOCKS: Listing[] = [
  ['AEFES', 'Anadolu Efes', 19.4, 6],
  ['AKBNK', 'Akbank', 78.35, 10],
  ['ARCLK', 'Arçelik', 118.6, 2.4],
  ['ASELS', 'Aselsan', 338.5, 28],
  ['BIMAS', 'BİM Birleşik Mağazalar', 612, 9],
  ['CCOLA', 'Coca-Cola İçecek', 71.2, 8],
  ['DOAS', 'Doğuş Otomotiv', 204.3, 4.5],
  ['EKGYO', 'Emlak Konut GYO', 22.86, 10],
  ['ENJSA', 'Enerjisa Enerji', 104.5, 7.5],
  ['ENKAI', 'Enka İnşaat', 92.15, 6],
  ['EREGL', 'Ereğli Demir Çelik', 31.48, 2.2],
  ['FROTO', 'Ford Otosan', 108.7, 4.4],
  ['GARAN', 'Garanti BBVA', 146.2, 12],
  ['HALKB', 'Halkbank', 39.74, 8],
  ['ISCTR', 'Türkiye İş Bankası (C)', 15.32, 9],
  ['KCHOL', 'Koç Holding', 198.4, 6.4],
  ['KRDMD', 'Kardemir (D)', 33.9, 3.3],
  ['MGROS', 'Migros Ticaret', 634.5, 15],
  ['PETKM', 'Petkim', 19.07, 2.3],
  ['PGSUS', 'Pegasus Hava Taşımacılığı', 211.8, 10],
  ['SAHOL', 'Sabancı Holding', 99.65, 7],
  ['SISE', 'Şişecam', 45.12, 3.2],
  ['TAVHL', 'TAV Havalimanları', 305.25, 9],
  ['TCELL', 'Turkcell', 113.9, 6],
  ['THYAO', 'Türk Hava Yolları', 300, 12],
  ['TOASO', 'Tofaş', 287.75, 3.6],
  ['TTKOM', 'Türk Telekom', 62.4, 6],
  ['TUPRS', 'Tüpraş', 241.6, 10],
  ['ULKER', 'Ülker Bisküvi', 122.3, 7],
  ['VAKBN', 'VakıfBank', 34.56, 9],
  ['YKBNK', 'Yapı Kredi', 38.92, 11],
];

const NOT_SHARES: Listing[] = [
  ['ALTIN.S1', 'Darphane Altın Sertifikası', 78.4, 8],
  ['GLDTR', 'Altın BYF', 561.5, 8],
];

const US_STOCKS: Listing[] = [
  ['AAPL', 'Apple Inc.', 280, 1.6],
  ['AMZN', 'Amazon.com, Inc.', 246.3, 1.5],
  ['BRK.B', 'Berkshire Hathaway Inc.', 512.4, 1.7],
  ['MSFT', 'Microsoft Corporation', 468.2, 1.5],
  ['NVDA', 'NVIDIA Corporation', 204.75, 7],
  ['QQQ', 'Invesco QQQ Trust, Series 1', 671.9, 1.7],
  ['TSLA', 'Tesla, Inc.', 402.15, 1.2],
  ['VOO', 'Vanguard S&P 500 ETF', 660, 1.5, 0.006],
];

const FUNDS: Listing[] = [
  ['AAL', 'ATA PORTFÖY PARA PİYASASI (TL) FONU', 2.5, 5.5, 0],
  ['AFA', 'AK PORTFÖY AMERİKA YABANCI HİSSE SENEDİ FONU', 1.284519, 6.5],
  ['AFT', 'AK PORTFÖY YENİ TEKNOLOJİLER YABANCI HİSSE SENEDİ FONU', 1.046372, 6.8],
  ['DBH', 'DENİZ PORTFÖY EUROBOND (DÖVİZ) BORÇLANMA ARAÇLARI FONU', 0.412806, 4.8, 0.003],
  ['GTA', 'GARANTİ PORTFÖY ALTIN FONU', 1.687231, 8.5],
  ['IPB', 'İSTANBUL PORTFÖY BİRİNCİ DEĞİŞKEN FON', 0.934117, 9],
  ['KZL', 'KUVEYT TÜRK PORTFÖY ALTIN KATILIM FONU', 28.410562, 8.7],
  ['MAC', 'MARMARA CAPITAL PORTFÖY HİSSE SENEDİ (TL) FONU', 0.862945, 10],
  ['NNF', 'HEDEF PORTFÖY BİRİNCİ HİSSE SENEDİ (TL) FONU', 22.736418, 11],
  ['TCD', 'TACİRLER PORTFÖY DEĞİŞKEN FON', 48.120774, 9.5],
  ['TI1', 'İŞ PORTFÖY PARA PİYASASI (TL) FONU', 1742.305118, 5.4, 0],
  ['TI2', 'İŞ PORTFÖY HİSSE SENEDİ (TL) FONU (HİSSE SENEDİ YOĞUN FON)', 0.118734, 8],
  ['TTE', 'İŞ PORTFÖY BIST TEKNOLOJİ AĞIRLIK SINIRLAMALI ENDEKSİ HİSSE SENEDİ FONU', 1.530287, 9],
  ['TZL', 'ZİRAAT PORTFÖY PARA PİYASASI (TL) FONU', 0.196453, 5.3, 0],
  ['YAY', 'YAPI KREDİ PORTFÖY YABANCI TEKNOLOJİ SEKTÖRÜ HİSSE SENEDİ FONU', 1685.774203, 7],
];

const PENSION_FUNDS: Listing[] = [
  ['AEA', 'ANADOLU HAYAT EMEKLİLİK ALTIN KATILIM EMEKLİLİK YATIRIM FONU', 0.731648, 8.4],
];

const listed = (kind: string, usualSwing: number, listings: Listing[]) =>
  listings.map(([symbol, name, price, growth, swing = usualSwing]) => ({
    id: `${kind}:${symbol}`,
    symbol,
    name,
    price,
    growth,
    swing,
  }));

export const SIMULATED_STOCKS = listed('stock', 0.014, STOCKS);
export const SIMULATED_US_STOCKS = listed('us', 0.012, US_STOCKS);
export const FUNDS_BY_TYPE: Record<string, typeof SIMULATED_STOCKS> = {
  YAT: listed('fund', 0.008, FUNDS),
  EMK: listed('fund', 0.008, PENSION_FUNDS),
};
export const LISTINGS = new Map(
  [
    SIMULATED_STOCKS,
    ...Object.values(FUNDS_BY_TYPE),
    listed('stock', 0.008, NOT_SHARES),
    SIMULATED_US_STOCKS,
  ]
    .flat()
    .map((entry) => [entry.id, entry])
);
