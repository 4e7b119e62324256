import type { backup as english } from '../en/backup';

export const backup: typeof english = {
  title: 'Yedekleme ve dışa aktarma',
  summary: 'Yedek alın, geri yükleyin, tabloya aktarın',
  backup: 'Yedek',
  save: 'Yedek al',
  saveHint: 'Tüm kayıtlarınız tek dosyada',
  restore: 'Yedekten geri yükle',
  restoreHint: 'Önce içeriğini görürsünüz',
  unencrypted: 'Bu dosyalar şifreli değildir. Yalnızca sizin erişebildiğiniz bir yerde saklayın.',
  spreadsheets: 'CSV olarak aktar',
  sheets: {
    transactions: 'Portföy işlemleri',
    spending: 'Kart harcamaları',
    schedules: 'Kredi ödeme planları',
  },
  headings: {
    transactions:
      'Tarih;Varlık;İşlem;Miktar;Birim fiyat;Masraf;Net tutar;Para birimi;USD kuru;EUR kuru;Kalan miktar;Gerçekleşen K/Z (TL)',
    spending: 'Tarih;Kart;Açıklama;Tür;Tutar;Taksit sayısı',
    schedules: 'Kredi;No;Vade;Taksit;Anapara;Faiz;KKDF;BSMV;Kalan anapara;Durum',
  },
  states: { paid: 'Ödendi', unpaid: 'Ödenmedi', closed: 'Erken kapatıldı' },
  nothingToExport: 'Henüz kayıt yok',
  opensInExcel: 'Excel’de açılır',
  faults: {
    notABackup: 'Bu dosya bir Kesedar yedeği değil. Hiçbir şey değişmedi.',
    damaged: 'Bu yedek bozulmuş. Hiçbir şey değişmedi.',
    newer:
      'Bu yedek daha yeni bir Kesedar sürümüne ait. Önce uygulamayı güncelleyin. Hiçbir şey değişmedi.',
    tooLarge: 'Yedek en fazla {{megabytes}} MB olabilir. Hiçbir şey değişmedi.',
  },
  preview: {
    title: '{{day}} tarihli yedek',
    added_one: '{{count}} kayıt eklenecek.',
    added_other: 'Toplam {{count}} kayıt eklenecek.',
    replaced_one: '{{count}} kayıt yedekteki hâline dönecek.',
    replaced_other: '{{count}} kayıt yedekteki hâline dönecek.',
    unchanged: 'Bu yedekteki her şey zaten kayıtlı.',
    removeOthers: 'Yedekte olmayanları sil',
    others_one: 'Bu cihazdaki {{count}} kayıt yedekte yok',
    others_other: 'Bu cihazdaki {{count}} kayıt yedekte yok',
    confirm: 'Geri yükle',
  },
  restored: 'Yedek geri yüklendi',
};
