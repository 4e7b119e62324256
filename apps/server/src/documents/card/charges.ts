// Whether a charge is the bank's own or a shop's, told by the stems of its words.
import { issuerNamedIn } from '../issuers';
import type { Entry } from './entry';
import { FEE } from './words';

const CHARGE =
  /\b(?:(?:ucret|masraf|aidat|komisyon|faiz|vergi|ceza|kesinti|tazminat)(?:l[ae]r|)(?:s?[iu](?:n[iu]z|)|)|ucrt?|msrf|bedeli|zammi|kur farki|murabaha kari|destekleme fonu|fees?$)\b/g;
/** These name a charge only among a bank's own words, since shops bear them too. */
const PAID_SERVICE =
  /\b(?:asim|uyelik|bilgilendirme|bildirim|ihtar|sorgulama|yenileme|basim|basili|(?:ekstre|kart|sifre)\S* (?:gonderi|posta|teslim|degisi)|(?:bedel|kom|fz|fees?|charges?|commission|tax)\b)/;
/** No shop bills these, though the row may name the shop whose purchase they are on. */
const ON_CREDIT =
  /faizi|faiz(?: tutari|)$|\b(?:taksit|tk)\S* faiz|b\W?s\W?m\W?v|k\W?k\W?d\W?f|vade fark|kar payi|taksitlendir|ertele/;

/** Stems, and after them whole words. */
const BANKING =
  /^(?:kart|ekkart|kredi|ekstre|hesa[pb]|ozet|nakit|avans|limit|asim|artir|artis|taksit|ertele|atlat|otele|yapilandir|gecik|temerrut|akdi|alisveris|donem|aylik|yillik|islem|hizmet|servis|kullanim|uyelik|yenile|basim|basili|gonderi|teslim|kurye|posta|kayip|calinti|degisi|sifre|sorgu|bakiye|borc|bildirim|bilgilendir|ihtar|takip|tahsil|odeme|fatura|kurum|otomatik|talimat|havale|transfer|swift|doviz|cevri|donusum|kambiyo|yurt|uluslararasi|yabanci|ortak|diger|banka|sube|mobil|internet|dijital|sanal|cek[im]|tutar|damga|gider|muamele|kaynak|arsiv|belge|dekont|kopya|itiraz|tahsis|tahakkuk|isletim|bakim|urun|paket|program|asil|anlik|acil|hizli|sonradan|gecmis|yasal|annual|monthly|foreign|transaction|currency|conversion|advance|overlimit|payment|service|member|replacement|statement|finance|withdrawal)|^(?:bedel|kom|fees?|charges?|commission|tax|sms|eft|fast|atm|pos|bsmv|kkdf|para|kur|dis[i]?|ici|gec|ile|icin|yil[i]?|dahil|fon[u]?|try|usd|eur|card|cash|late|over|visa|mastercard|troy|bonus|world|maximum|axess|wings|paraf|advantage|bankkart|gold|platinum|classic|ocak|subat|mart|nisan|mayis|haziran|temmuz|agustos|eylul|ekim|kasim|aralik)$/;

/** A company, a trade that charges fees of its own, a public due, or a terminal's country. */
const SHOP =
  /\b(?:ltd|sti|a\.s|tic|san|site(?:si|)|apt|hgs|ogs|mtv|gib|sgk|kurs[u]?|ders|tur|hal|oda(?:si|)|spor|gym|club|com)\b|\b(?:otopark|park|kargo|okul|kolej|universite|egitim|sinav|kres|apartman|yonetim|kulu[pb]|derne[kg]|vakfi|fitness|salon|hastane|klinik|muayene|noter|belediye|emlak|tapu|trafik|tasit|dairesi|kopru|otoyol|gecis|market|magaza|kirtasiye|gida|restoran|otel|bilet|bagaj|nakliye|montaj|tamir|kira|abone|elektrik|dogalgaz|komisyoncu)|^(?:vergi|aidat|ceza) (?:odeme|tahsil)/;
/** With one of these, even a row that names a shop may be what the bank took for paying it. */
const BY_BANK =
  /^(?:kredi |ek |)(?:karti?|ekstre)\b|\b(?:kart|islem|odeme|tahsilat|talimat|yukleme)[a-z]* (?:ucr|masraf|komis)/;

/** Insurance of the card or its debt, which the bank bills itself. */
const CARD_COVER =
  /\b(?:(?:karti?|ekstre|borcu?) (?:odeme |hayat |issizlik |)(?:sigorta|guvence|koruma)|odeme (?:guvence|koruma))/;
const COVER_WORDS = /\b(?:sigorta|guvence|koruma|prim|police|hayat|issizlik|plan)[a-z]*/g;
/** A debt put off or split. The row may bill that debt, or the price of the service. */
const DEFERRAL =
  /\b(?:atlat(?:ma|)|ertele(?:me|)|otele(?:me|)|taksitlendirme|yapilandirma)(?:si|)\b/;
/** The row's amount holds its interest, and is not the interest. */
const WITH_INTEREST =
  /(?:faiz|vade fark|kar payi)[a-z ,/+]{0,20} dahil|anapara ?(?:\+|ve|ile|\/|&) ?faiz|\bfaiz ?(?:\+|ve) ?anapara/;
const INTEREST = /faiz|vade fark|kar payi/;
/** A bank that numbers the interest itself bills it apart: 2.Vade Farkı. */
const NUMBERED_INTEREST = /\d\. ?(?:faiz|vade fark|kar payi)/;

const isBanking = (word: string) => word.length < 3 || BANKING.test(word);

export interface Charge {
  kind: 'fee' | 'purchase';
  /** It is worded like a fee, and has words that may name a shop. */
  isUnsure?: boolean;
}

const strangeIn = (wording: string) =>
  (wording.match(/[a-z]+/g) ?? []).filter((word) => !isBanking(word));

/** An insurer's own row bears its name, so a premium with none may be the bank's. */
function premiumOf(wording: string): Charge | undefined {
  if (!/sigorta|guvence|koruma/.test(wording) || wording.includes('ve sigorta')) return undefined;
  const strange = strangeIn(wording.replace(COVER_WORDS, ' ').replace(CHARGE, ' '));
  if (CARD_COVER.test(wording))
    return { kind: 'fee', isUnsure: strange.length > 0 && !issuerNamedIn(strange.join(' ')) };
  const isBare = strange.length === 0 && /^(?:hayat |issizlik |)sigorta/.test(wording);
  // A payment is one that the holder made.
  return isBare && !wording.includes('odeme') ? { kind: 'purchase', isUnsure: true } : undefined;
}

function chargeOf(wording: string): Charge {
  const premium = premiumOf(wording);
  if (premium) return premium;
  const isKnown = FEE.test(wording);
  const namesCharge = isKnown || wording.search(CHARGE) >= 0;
  if (!namesCharge && !PAID_SERVICE.test(wording)) return { kind: 'purchase' };
  if (isKnown && ON_CREDIT.test(wording)) return { kind: 'fee' };
  if (SHOP.test(wording))
    return {
      kind: 'purchase',
      isUnsure: namesCharge && BY_BANK.test(wording),
    };

  // A shop's charge opens with the shop's name, and the bank's own with its service.
  // Faiz is also a name.
  const isPhrase = isKnown && !wording.startsWith('faiz ');
  const opening = isPhrase ? wording.slice(0, wording.search(FEE)) : wording.replace(CHARGE, ' ');
  const words = opening.replace('ve sigorta', '');
  const strange = strangeIn(words);
  if (strange.length === 0 || (namesCharge && issuerNamedIn(strange.join(' '))))
    return { kind: 'fee' };
  if (!namesCharge) return { kind: 'purchase' };
  const opensAsBank = /[a-z]+/.exec(words)?.[0] !== strange[0];
  return {
    kind: isPhrase || opensAsBank ? 'fee' : 'purchase',
    isUnsure: !(isPhrase && opensAsBank),
  };
}

/** The other rows show whether a charge is a debt that was moved, or the interest on one. */
export function chargeAmong(entry: Entry, entries: readonly Entry[]): Charge {
  const { wording, part, parts, kurus, sign } = entry;
  const charge = chargeOf(wording);
  if (charge.kind === 'fee' && (part || entry.incomplete) && WITH_INTEREST.test(entry.row.folded))
    return { kind: 'purchase' };
  if (charge.kind === 'fee' && parts && INTEREST.test(wording)) {
    if (NUMBERED_INTEREST.test(entry.row.folded)) return charge;
    const hasPrincipal = entries.some(
      (other) =>
        other.part === part && other.parts === parts && chargeOf(other.wording).kind === 'purchase'
    );
    return hasPrincipal ? charge : { kind: 'fee', isUnsure: true };
  }
  if (charge.kind === 'fee' || part || !DEFERRAL.test(wording)) return charge;
  const isMovedDebt = entries.some((other) => other.kurus === kurus && other.sign !== sign);
  if (isMovedDebt || (SHOP.test(wording) && !/taksit|ekstre/.test(wording))) return charge;
  return { kind: strangeIn(wording).length === 0 ? 'fee' : 'purchase', isUnsure: true };
}

/** A row with no date needs more proof, and a plural names a sum of rows. */
export function isPlainlyFee(wording: string) {
  const { kind, isUnsure } = chargeOf(wording);
  return kind === 'fee' && !isUnsure && !/l[ae]r(?:i|iniz|)\b/.test(wording);
}
