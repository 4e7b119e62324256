// Constructed in the manner of marketplace titles, and model-labelled. None is a real listing.

const lines = (text: string) => text.trim().split(/\s*\n\s*/);

export const MATCHING_TITLES = {
  'bar-1g': lines(`
    1GR 24AYAR KÜLÇE ALTIN
    Bir Gram 24 Ayar Külçe Altın
    Gram Altın
    24 Ayar Gram Altın (995) Sertifikalı
    1 Adet Gram Altın 24K
    1,00 gr 0,995 Milyem Has Altın
    1 gr 995 Gram Altın 2027
    24 Ayar 995'lik 1 Gramlık Altın
    995.0 1 g. K&uuml;l&ccedil;e Altın
    Bilezikçi 1 Gram 24 Ayar Paketli Altın
    Çelik Kuyumculuk 1 gr Külçe Altın
    Ata Kuyumculuk 1 gr Külçe Altın
    Tam Sertifikalı 1 gr Külçe Altın
    1 Gram Altın Hediye Kutulu
    1 gr Külçe Altın - Hediye Kutusu İle
    1 gr Külçe Altın Havale İndirimli
    1 Gr (1 Gram) 995/1000 Saf Altın
    Atatürk Portreli 1 gr 24 Ayar Altın
    1 gr 24 Ayar Altın 24 Saatte Kargo`),
  'bar-2.5g': lines(`
    2.5g Külçe Altın
    2,50 GR 24 Ayar
    2, 5 gr Külçe Altın
    İki Buçuk Gram Altın
    2 buçuk gram külçe altın
    ornek-2-5-gr-995-24-ayar-kulce-altin`),
  'bar-5g': lines(`
    Beş Gram Altın
    1 Adet 5 gr Külçe Altın
    1 x 5 gr Külçe Altın
    5 gr x 1 Adet Külçe Altın
    Külçe Altın 995.0 5 gr
    24 Ayar Gram Altın 5gr.
    5 Gram Altın - Ücretsiz Kargo
    5 Gram Altın + Hediye Kutusu
    Osmanlı Darphanesi 5 gr Külçe Altın
    Altın 5 Gram`),
  'bar-10g': lines(`
    On Gram Has Altın
    10 Gr'lık Külçe
    Fortuna 10g Gold Bar 999,9
    10.00 Gr %99,5 Saf Altın`),
  'bar-20g': ['Yirmi gram külçe altın', '20\u00a0gr 24 kt Altın'],
  'bar-50g': ['ELLİ GRAM KÜLÇE ALTIN', 'Gümüşhane Sarraf 50 gr 9999 Altın'],
  'bar-100g': ['Yüz Gram Altın', '100 Grams Fine Gold Bullion'],
  'quarter-coin': lines(`
    Eski Çeyrek
    &Ccedil;eyrek Altın (2026)
    CEYREK ALTIN 1,75 GR 22 AYAR
    Çeyrek Altın 1.754 gr 916 Milyem
    Çeyrek Cumhuriyet Altını
    Çeyreklik Ziynet
    Kurdeleli İğneli Çeyrek Altın 1 Adet
    Çeyrek Altın 100. Yıl Darphane
    Yeni Tarihli Çeyrek Adet Fiyatı
    Tam Güvenceli Çeyrek Altın`),
  'half-coin': ['Yeni Yarım', 'Yarım Altın 3,50 gr', 'Bir Adet Yarımlık Altın'],
  'full-coin': lines(`
    Eski Teklik
    Tam (Birlik) Altın 7.000 gr
    Ziynet Tam Eski Kulplu
    Yeni Tarihli Tam
    Tam Altın 7 gr 22 Ayar
    Cumhuriyet Ziynet Tam Altın`),
};

export const REJECTED_TITLES = {
  'another weight': lines(`
    0,5 gr 24 Ayar Gram Altın
    0.50 Gram Külçe Altın
    0,10 gr Külçe Altın
    Yarım Gram Altın 24 Ayar
    Çeyrek Gram Altın
    1/2 gr Külçe Altın
    ½ Gram Altın
    1,5 gr Külçe Altın
    Bir Buçuk Gram Altın
    On Beş Gram Altın
    İki Yüz Elli Gram Külçe Altın
    25 gr Külçe Altın
    1.000 gr Külçe Altın
    2.500 Gr Külçe Altın
    100 mg Gram Altın
    31,10 gr 1 Ons Külçe Altın
    24 Ayar Külçe Altın`),
  'another carat': lines(`
    1 gr 22 Ayar Gram Altın
    22K 5 Gram Altın
    1 Gram Altın 916 Milyem
    1 Gram Kulplu Ziynet Altın
    14 Ayar Çeyrek Altın
    24 Ayar Çeyrek Altın 0,25 gr`),
  'a pack': lines(`
    5 x 1 gr Külçe Altın
    10x1g Külçe Altın
    1grx5 Külçe Altın
    1 gr × 2 Külçe Altın
    5 gr (1 gr * 5) Külçe Altın
    1 Gram Altın 5'li Paket
    1 Gram Altın 10’lu
    İki Adet Çeyrek Altın
    Çeyrek Altın (3 Ad.)
    Çeyrek Altın Adet: 4
    3 Çeyrek Altın
    İki Çeyrek Altın
    Üçlü Çeyrek Altın
    1 gr + 1 gr Külçe Altın
    Çeyrek Altın + 1 gr Külçe
    1 gr 5 gr 10 gr Külçe Altın Seçenekleri
    Çeyrek Yarım Tam Altın`),
  'another coin': lines(`
    Cumhuriyet Altını
    Tam Cumhuriyet Altını
    Çeyrek Altın 1,80 gr
    Tam Altın 7,216 gr
    Hamit Çeyrek Altın
    İki Buçukluk Ziynet Altın`),
  jewellery: lines(`
    1 gr 24 Ayar Külçe Altın Kolye Ucu
    Çerçeveli Çeyrek Altın
    Çeyrekli Altın Kelepçe
    Çeyrek Altın Bebek Bilekliği
    Tam Altın Yüzüğü`),
  'not gold': lines(`
    24 Ayar Altın Kaplama 1 gr Külçe
    Altın Kaplamalı Çeyrek
    İmitasyon Çeyrek Altın
    Çeyrek Altın Görünümlü Hatıra
    Külçe Altın Çikolata 100 gr
    1 gr 999.5 Platin Külçe
    100 gr 999 Bakır Külçe
    Kurutulmuş Altın Çilek 100 gr
    Altın Susam 50 gr
    Has Tarçın 100 gr
    Gold Kahve 100 gr
    24K Altın Maske 50 gr
    Yarım Kol Tişört Yeni Sezon
    Tam Buğday Unu 100 gr`),
  'an accessory': ['Çeyrek Altın Kutusu', 'Gram Altın Kesesi Kadife', 'Tam Altın Kapsülü'],
  'not delivered new': lines(`
    Banka Hesabına 5 gr Altın
    Altın Transferi 1 gr
    Dijital Gram Altın
    1 Gram Altın Hediye Çeki
    2. El Çeyrek Altın`),
};
