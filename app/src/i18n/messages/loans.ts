import { loanLabels } from '@farm/core/loans/loan-labels';
import type { MessageTree } from '@farm/core/text/message-tree';

import { loanErrorMessages } from './loan-errors';

export const loanMessages = {
  ...loanLabels,
  myApplications: { en: 'My Applications', tr: 'Başvurularım' },
  noApplications: { en: 'No applications yet', tr: 'Henüz başvurunuz yok' },
  generalLoan: { en: 'General farm loan', tr: 'Genel tarım kredisi' },
  referenceNumber: { en: 'No. {{referenceNumber}}', tr: 'No: {{referenceNumber}}' },
  linkedFields: { en: 'Linked fields', tr: 'Başvurudaki tarlalar' },
  consent: { en: 'Consent', tr: 'Onay metni' },
  plan: { en: 'Payment plan', tr: 'Ödeme planı' },
  nextSteps: {
    draft: {
      en: 'The bank will review this once you submit it.',
      tr: 'Banka, başvurunuzu siz gönderdikten sonra inceleyecek.',
    },
    submitted: {
      en: 'The bank has your application. You will get a notification at each step.',
      tr: 'Başvurunuz bankaya ulaştı. Her adımda size bildirim gelecek.',
    },
    underReview: {
      en: 'You will get a notification when the bank decides.',
      tr: 'Banka karar verdiğinde size bildirim gelecek.',
    },
    approved: {
      en: 'Your loan agreement with the bank will set the final terms.',
      tr: 'Kesin koşullar bankayla yapacağınız kredi sözleşmesinde belirlenecek.',
    },
    rejected: {
      en: 'The bank turned this application down. You can apply again.',
      tr: 'Banka bu başvuruyu onaylamadı. Yeniden başvurabilirsiniz.',
    },
    withdrawn: {
      en: 'This application is closed. You can apply again.',
      tr: 'Bu başvuru kapandı. Yeniden başvurabilirsiniz.',
    },
  },
  apply: {
    button: { en: 'Apply', tr: 'Başvur' },
    withoutCampaign: { en: 'Apply without a campaign', tr: 'Kampanyasız başvur' },
    openToAll: {
      en: 'You do not need to be a customer of the bank to apply.',
      tr: 'Başvurmak için bankanın müşterisi olmanız gerekmez.',
    },
    opensOn: {
      en: 'Applications open on {{date}}.',
      tr: 'Başvurular {{date}} tarihinde başlıyor.',
    },
    tierTooLow: {
      en: 'This campaign needs the {{minTier}} tier. Yours is {{tier}}.',
      tr: 'Bu kampanya için en az {{minTier}} seviye gerekiyor. Sizin seviyeniz {{tier}}.',
    },
    viewScore: { en: 'See how to earn points', tr: 'Nasıl puan kazanırım?' },
    hasDraft: { en: 'You have a draft for this loan.', tr: 'Bu kredi için bir taslağınız var.' },
    viewDraft: { en: 'Open my draft', tr: 'Taslağımı aç' },
    hasSubmitted: { en: 'You already have an open application.', tr: 'Açık bir başvurunuz var.' },
    viewSubmitted: { en: 'Open my application', tr: 'Başvurumu aç' },
  },
  form: {
    title: { en: 'Loan Application', tr: 'Kredi başvurusu' },
    amount: { en: 'Amount (TL)', tr: 'Tutar (TL)' },
    termMonths: { en: 'Term (months)', tr: 'Vade (ay)' },
    purposeHint: {
      en: 'Such as seed, fertiliser, diesel or equipment',
      tr: 'Örneğin tohum, gübre, mazot ya da ekipman',
    },
    linkedFieldsHint: {
      en: 'Link at least one. The bank sees the records of the fields you link.',
      tr: 'En az bir tarla seçin. Banka, seçtiğiniz tarlaların kayıtlarını görür.',
    },
    linkField: { en: 'Link a field', tr: 'Tarla seç' },
    nationalIdHint: {
      en: '11 digits. It is not stored on this phone.',
      tr: '11 hane. Bu telefonda saklanmaz.',
    },
    storedNationalIdHint: {
      en: 'Leave this empty to keep the number you saved.',
      tr: 'Kaydettiğiniz numara değişmeyecekse boş bırakın.',
    },
    giveConsent: { en: 'I have read this and I agree', tr: 'Okudum, kabul ediyorum' },
    isFinal: {
      en: 'You cannot change an application after you submit it.',
      tr: 'Başvuruyu gönderdikten sonra değiştiremezsiniz.',
    },
    saveDraft: { en: 'Save as draft', tr: 'Taslağı kaydet' },
    submit: { en: 'Submit', tr: 'Gönder' },
  },
  submission: {
    preview: {
      action: { en: 'See what the bank will receive', tr: 'Bankaya gidecek bilgileri gör' },
      title: { en: 'What the bank will receive', tr: 'Bankaya gidecek bilgiler' },
      notice: {
        en: 'A preview. It has not been sent yet.',
        tr: 'Önizleme. Henüz gönderilmedi.',
      },
    },
    frozen: {
      action: { en: 'See what the bank received', tr: 'Bankaya giden bilgileri gör' },
      title: { en: 'What the bank received', tr: 'Bankaya giden bilgiler' },
      notice: {
        en: 'As it was when you applied. Later edits do not change this copy.',
        tr: 'Başvurduğunuz günkü haliyle. Sonraki düzenlemeler bu kopyayı değiştirmez.',
      },
    },
    unsentWork: {
      en: 'Some work on these fields is still on this phone. It is not in the application until it is sent.',
      tr: 'Bu tarlaların telefonda bekleyen kayıtları var. Gönderilmedikçe başvuruda yer almazlar.',
    },
    formAnswers: {
      en: 'With your answers in the form, national ID included.',
      tr: 'T.C. kimlik numaranız dahil, formdaki bilgilerle birlikte.',
    },
    laterChanges: {
      en: 'The bank can also see what changes in these fields after you apply.',
      tr: 'Banka, başvurudan sonra bu tarlalarda nelerin değiştiğini de görebilir.',
    },
    irrigated: { en: 'Irrigated', tr: 'Sulu tarım' },
    rainFed: { en: 'Rain-fed', tr: 'Kuru tarım' },
  },
  outcomes: {
    draftSaved: { en: 'Your draft was saved', tr: 'Taslağınız kaydedildi' },
    submitted: { en: 'Your application was sent to the bank', tr: 'Başvurunuz bankaya gönderildi' },
    alreadySubmitted: {
      en: 'The bank already has this application, as you first sent it',
      tr: 'Başvurunuz ilk gönderdiğiniz haliyle bankaya ulaşmış',
    },
    withdrawn: { en: 'Your draft was withdrawn', tr: 'Taslağınız geri çekildi' },
  },
  repayment: {
    title: { en: 'Estimated repayment', tr: 'Tahmini geri ödeme' },
    monthlyPayments: { en: 'a month, for {{count}} months', tr: 'her ay, {{count}} taksit' },
    payments_one: { en: 'one payment, in month {{months}}', tr: 'tek ödeme: {{months}}' },
    payments_other: {
      en: 'for each of {{count}} payments, in months {{months}}',
      tr: '{{count}} taksitin her biri: {{months}}',
    },
    monthNumber: { en: '{{month}}', tr: '{{month}}.\u00A0ay' },
    annualCost: { en: 'Annual cost rate', tr: 'Yıllık maliyet oranı' },
    interest: { en: 'Interest', tr: 'Faiz' },
    bsmv: { en: 'Tax (BSMV)', tr: 'Vergi (BSMV)' },
    kkdf: { en: 'Levy (KKDF)', tr: 'Fon (KKDF)' },
    totalCost: { en: 'Total cost', tr: 'Toplam maliyet' },
    total: { en: 'Total to repay', tr: 'Toplam ödeme' },
    disclaimer: {
      en: 'An estimate, not an offer. It leaves out fees and insurance. The bank sets the final rate and dates.',
      tr: 'Bu bir tahmindir, teklif değildir. Masraf ve sigorta dahil değildir. Kesin oranı ve tarihleri banka belirler.',
    },
    needsInput: {
      en: 'Enter an amount and a term within the limits to see your repayment.',
      tr: 'Geri ödemenizi görmek için sınırlar içinde bir tutar ve vade yazın.',
    },
    noRate: {
      en: 'The bank sets the rate after reviewing your application.',
      tr: 'Faiz oranını banka, başvurunuzu inceledikten sonra belirler.',
    },
  },
  detail: {
    title: { en: 'Application', tr: 'Başvuru' },
    history: { en: 'Status', tr: 'Durum' },
    reason: { en: 'The bank’s reason', tr: 'Bankanın açıklaması' },
    frozenFields: { en: 'As they were when you applied', tr: 'Başvurduğunuz günkü haliyle' },
    continueDraft: { en: 'Continue', tr: 'Başvuruya devam et' },
  },
  withdraw: {
    button: { en: 'Withdraw draft', tr: 'Taslağı geri çek' },
    title: { en: 'Withdraw this draft?', tr: 'Taslak geri çekilsin mi?' },
    message: {
      en: 'You cannot continue it afterwards, but you can start a new application.',
      tr: 'Bu taslağa bir daha devam edemezsiniz, ama yeni bir başvuru yapabilirsiniz.',
    },
    confirm: { en: 'Withdraw', tr: 'Geri çek' },
  },
  errors: loanErrorMessages,
} as const satisfies MessageTree;
