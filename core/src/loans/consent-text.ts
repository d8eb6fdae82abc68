import type { Language } from '../text/language';

const ASSESSMENT_TEXT = {
  en: 'I agree that the bank may use my national ID, my profile and contact details, my farmer score and the records of the fields I linked, to assess this application and to contact me about it.',
  tr: 'Bankanın T.C. kimlik numaramı, profil ve iletişim bilgilerimi, çiftçi puanımı ve başvuruya eklediğim tarlaların kayıtlarını bu başvuruyu değerlendirmek ve başvuruyla ilgili bana ulaşmak için kullanmasını kabul ediyorum.',
};

const ARCHIVE_TEXT = {
  en: 'The bank keeps a copy of the submitted application and its decision in its own archive for as long as the law requires, even if I delete my account.',
  tr: 'Hesabımı silsem bile banka, gönderilen başvurunun ve verilen kararın bir kopyasını yasal saklama süresi boyunca kendi arşivinde tutar.',
};

export function composeConsentText({
  hasArchive,
}: {
  hasArchive: boolean;
}): Record<Language, string> {
  if (!hasArchive) return ASSESSMENT_TEXT;
  return {
    en: `${ASSESSMENT_TEXT.en} ${ARCHIVE_TEXT.en}`,
    tr: `${ASSESSMENT_TEXT.tr} ${ARCHIVE_TEXT.tr}`,
  };
}
