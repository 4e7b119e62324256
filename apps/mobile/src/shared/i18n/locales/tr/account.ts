import type { account as english } from '../en/account';

export const account: typeof english = {
  title: 'Hesap',
  flow: 'Giriş',
  signIn: 'Giriş yap',
  signedIn: 'Oturum açık',
  expired: 'Oturumunuz kapandı. Kayıtlarınız bu telefonda duruyor.',
  guest: {
    title: 'Kayıtlarınız her cihazda',
    message: 'Eşitleme ve portföy geçmişi için giriş yapın.',
  },
  signedOut: {
    title: 'Eşitleme kapalı',
    message: 'Kayıtlarınız bu telefonda duruyor. Eşitlemek için giriş yapın.',
  },
  email: {
    title: 'E-posta adresiniz nedir?',
    explanation: 'Şifre gerekmez, size bir kod göndereceğiz. Hesabınız yoksa ilk girişte açılır.',
    label: 'E-posta',
    action: 'Kod gönder',
    storage: 'Kayıtlarınız sunucuya kopyalanır',
    readable: 'Uçtan uca şifrelenmez. Dilediğiniz zaman Ayarlar’dan silebilirsiniz.',
  },
  code: {
    title: 'Kodunuzu girin',
    explanation: '{{email}} adresine gönderdiğimiz kod {{minutes}} dakika geçerlidir.',
    label: '6 haneli doğrulama kodu',
    action: 'Devam',
    resend: 'Yeni kod gönder',
    resendIn: '{{seconds}} sn sonra yeni kod isteyebilirsiniz',
    resent: 'Yeni kod gönderildi',
    welcome: 'Giriş yaptınız',
  },
  errors: {
    email: 'Geçerli bir e-posta adresi girin',
    code: '6 hanenin tamamını girin',
    unauthorised: 'Kod hatalı ya da artık geçerli değil. Kontrol edin veya yeni kod isteyin.',
    sign_in_not_set_up:
      'Bu sunucuda giriş özelliği açık değil. Diğer özellikleri giriş yapmadan kullanabilirsiniz.',
    mail_failed: 'Kod gönderilemedi. Adresi kontrol edip tekrar deneyin.',
    worded: '{{text}}',
  },
  kept: {
    title: 'Kayıtlar hesabınıza eklensin mi?',
    explanation: 'Telefonda önceki hesaptan kalan kayıtlar var. Siz onaylamadan gönderilmez.',
    from: 'Önceki hesap',
    to: 'Hesabınız',
    upload: 'Hesabıma ekle',
    discard: 'Bu telefondan sil',
    discardTitle: 'Bu kayıtlar silinsin mi?',
    discardMessage: 'Önceki hesap silinmediyse kayıtlar yalnızca o hesapta kalır.',
    paused: 'Eşitleme başlamadı',
    decide: 'Önceki hesaptan kalan kayıtlar için seçiminizi yapın.',
  },
  states: {
    synced: 'Kayıtlar güncel',
    syncing: 'Eşitleniyor…',
    waiting: 'Eşitleme bekleniyor',
    offline: 'Bağlantı yok',
    failed: 'Eşitlenemedi',
  },
  syncNow: 'Şimdi eşitle',
  syncedAt: 'Son eşitleme {{time}}',
  neverSynced: 'Henüz eşitlenmedi',
  waiting_one: '{{count}} değişiklik bekliyor',
  waiting_other: '{{count}} değişiklik bekliyor',
  refusal: {
    records_one: 'Sunucu {{count}} kaydı kabul etmedi',
    records_other: 'Sunucu {{count}} kaydı kabul etmedi',
    quota_exceeded:
      'Hesabınızın {{megabytes}} MB’lık alanı doldu. Veri kaybı yok; eski kayıtları silip tekrar deneyin.',
    record_too_large:
      'Boyut sınırını aşan kayıtlar bu telefonda saklanır. Diğerleri eşitlenmeye devam eder.',
    invalid_record:
      'Sunucunun güncellenmesi gerekebilir. Veri kaybı yok; diğer kayıtlar eşitlenmeye devam eder.',
    call: 'Sunucu eşitlemeyi kabul etmedi',
    kept: 'Değişiklikleriniz bu telefonda saklanıyor ve yeniden gönderilecek.',
  },
  signOut: {
    action: 'Çıkış yap',
    title: 'Çıkış yapılsın mı?',
    message: 'Kayıtlarınız bu telefonda ve hesabınızda kalır, eşitleme durur.',
    unsent_one:
      'Kayıtlarınız bu telefonda kalır. Hesabınıza ulaşmayan {{count}} değişiklik, yeniden giriş yaptığınızda gönderilir.',
    unsent_other:
      'Kayıtlarınız bu telefonda kalır. Hesabınıza ulaşmayan {{count}} değişiklik, yeniden giriş yaptığınızda gönderilir.',
  },
  removal: {
    all: 'Tüm verileri sil',
    allLocal: 'Bu telefondaki tüm kayıtlar',
    allSynced: 'Bu telefondan ya da her yerden',
    accountHint: 'Sunucudaki tüm kopyalar silinir',
    running: 'Siliniyor…',
    unsent_one: 'Hesaba ulaşmayan {{count}} değişiklik kaybolacak.',
    unsent_other: 'Hesaba ulaşmayan {{count}} değişiklik kaybolacak.',
    choices: {
      phone: { label: 'Yalnızca bu telefondan', hint: 'Çıkış yapılır, kayıtlar hesabınızda kalır' },
      everywhere: { label: 'Her yerden', hint: 'Bu telefon, sunucu ve diğer cihazlarınız' },
    },
    guest: {
      title: 'Tüm veriler silinsin mi?',
      message:
        'Tüm varlık, kart, kredi ve KMH kayıtları; hareketleri, belge geçmişi ve hatırlatmalarıyla birlikte bu telefondan silinir. Sunucuda kopyası olmadığı için geri alınamaz.\n\nAyarlarınız ve yedek dosyalarınız kalır.',
      confirm: 'Hepsini sil',
      done: 'Tüm veriler silindi',
    },
    phone: {
      title: 'Bu telefondan silinsin mi?',
      message:
        'Tüm varlık, kart, kredi ve KMH kayıtları; hareketleri, belge geçmişi ve hatırlatmalarıyla birlikte bu telefondan silinir. Sunucudan ve diğer cihazlarınızdan hiçbir şey silinmez; yalnızca hesapta duran kayıtlar geri getirilebilir.\n\nAyarlarınız ve yedek dosyalarınız kalır.',
      confirm: 'Bu telefondan sil',
      done: 'Veriler bu telefondan silindi',
    },
    everywhere: {
      title: 'Her yerden silinsin mi?',
      message:
        'Tüm varlık, kart, kredi ve KMH kayıtları; hareketleri, belge geçmişi ve hatırlatmalarıyla birlikte bu telefondan, sunucudan ve diğer cihazlarınızdan silinir. Bu işlem geri alınamaz.\n\nHesabınız, ayarlarınız ve yedek dosyalarınız kalır.',
      confirm: 'Her yerden sil',
      done: 'Silindi. Diğer cihazlardan da eşitlendikçe silinecek.',
    },
    account: {
      title: 'Hesabınız silinsin mi?',
      message:
        'E-posta adresiniz ve tüm kayıtlarınız sunucudan silinir, tüm cihazlarınızda oturum kapanır. Bu işlem geri alınamaz.\n\nCihazlarınızdaki kayıtlar yerinde kalır.',
      confirm: 'Hesabı sil',
      done: 'Hesap silindi',
    },
  },
  kinds: {
    Holding: 'Varlıklar',
    Transaction: 'İşlemler',
    Card: 'Kartlar',
    CardSpend: 'Kart harcamaları',
    CardStatement: 'Ekstreler',
    Payment: 'Ödemeler',
    Loan: 'Krediler',
    Instalment: 'Kredi taksitleri',
    Overdraft: 'Ek hesaplar (KMH)',
    OverdraftDraw: 'KMH kullanımları',
    ImportBatch: 'Belge yüklemeleri',
    PortfolioSnapshot: 'Portföy geçmişi (gün)',
  },
};
