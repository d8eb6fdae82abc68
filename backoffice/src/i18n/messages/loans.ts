import { loanLabels } from '@farm/core/loans/loan-labels';

export const loanMessages = {
  ...loanLabels,
  title: { en: 'Applications', tr: 'Başvurular' },
  search: {
    en: 'Name, contact, reference or national ID',
    tr: 'Ad, iletişim, başvuru veya kimlik no',
  },
  order: { en: 'Order', tr: 'Sıralama' },
  newestFirst: { en: 'Newest first', tr: 'Önce en yeni' },
  oldestFirst: { en: 'Oldest first', tr: 'Önce en eski' },
  referenceNumber: { en: 'Reference', tr: 'Başvuru no' },
  submittedAt: { en: 'Submitted on', tr: 'Başvuru tarihi' },
  applicant: { en: 'Applicant', tr: 'Başvuran' },
  campaign: { en: 'Campaign', tr: 'Kampanya' },
  noCampaign: { en: 'No campaign', tr: 'Kampanyasız' },
  amount: { en: 'Amount', tr: 'Tutar' },
  term: { en: 'Term', tr: 'Vade' },
  months: { en: '%{termMonths} months', tr: '%{termMonths} ay' },
  tier: { en: 'Tier', tr: 'Seviye' },
  status: { en: 'Status', tr: 'Durum' },

  pageTitle: { en: 'Application %{referenceNumber}', tr: 'Başvuru %{referenceNumber}' },
  backToQueue: { en: 'Back to the queue', tr: 'Başvurulara dön' },
  request: { en: 'Request', tr: 'Talep' },
  preferredPlan: { en: 'Preferred repayment', tr: 'Ödeme tercihi' },

  frozenTerms: { en: 'Terms at submission', tr: 'Başvuru anındaki koşullar' },
  monthlyRate: { en: 'Monthly rate (%{tier})', tr: 'Aylık faiz (%{tier})' },
  estimatedInstalments: { en: 'Estimated instalments', tr: 'Tahmini taksitler' },
  estimatedTotal: { en: 'Estimated total', tr: 'Tahmini toplam ödeme' },
  campaignTerms: { en: 'Campaign terms', tr: 'Kampanya koşulları' },
  consent: { en: 'Consent given on %{time}', tr: 'Onayladığı metin (%{time})' },

  name: { en: 'Name', tr: 'Adı' },
  currentName: { en: 'Name changed since to', tr: 'Profildeki yeni adı' },
  phone: { en: 'Phone', tr: 'Telefon' },
  language: { en: 'Language', tr: 'Dil' },
  declared: {
    en: 'Declared by the applicant, not verified',
    tr: 'Başvuranın beyanı, doğrulanmadı',
  },
  region: { en: 'Region', tr: 'Bölge' },
  bankCustomer: { en: 'Customer of the bank', tr: 'Banka müşterisi' },
  reveal: { en: 'Reveal', tr: 'Göster' },
  hide: { en: 'Hide', tr: 'Gizle' },
  revealHint: {
    en: 'Each reveal is written to the audit log.',
    tr: 'Her görüntüleme denetim kaydına işlenir.',
  },

  frozenFields: { en: 'Fields at submission', tr: 'Başvuru anındaki tarlalar' },
  fieldsHint: {
    en: '%{area} in all. The applicant drew them; ownership is not verified.',
    tr: 'Toplam %{area}. Sınırları başvuran çizdi; mülkiyet doğrulanmadı.',
  },
  field: { en: 'Field', tr: 'Tarla' },
  crop: { en: 'Crop', tr: 'Ürün' },
  sowingDate: { en: 'Sown', tr: 'Ekim tarihi' },
  irrigated: { en: 'Irrigated', tr: 'Sulanıyor' },
  rainFed: { en: 'Rain-fed', tr: 'Sulanmıyor' },
  area: { en: 'Area', tr: 'Alan' },

  farmerScore: { en: 'Farmer score', tr: 'Çiftçi puanı' },
  notCreditScore: {
    en: 'This is not a credit score. It counts use of the app, and says nothing about the ability to repay.',
    tr: 'Bu bir kredi notu değildir. Uygulama kullanımını ölçer, ödeme gücünü göstermez.',
  },
  pointsAtSubmission: { en: 'At submission', tr: 'Başvuru anında' },
  pointsToday: { en: 'Today', tr: 'Bugün' },
  earnedBy: { en: 'Earned by', tr: 'Nasıl kazanıldı' },
  awardCount: { en: 'Times', tr: 'Adet' },
  points: { en: 'Points', tr: 'Puan' },
  scoreReasons: {
    fieldAdded: { en: 'Adding a field', tr: 'Tarla ekleme' },
    activityLogged: { en: 'Logging an activity', tr: 'Faaliyet kaydetme' },
    dailyOpen: { en: 'Opening the app', tr: 'Uygulamayı açma' },
    zoneResolved: { en: 'Resolving a red zone', tr: 'Kırmızı bölge çözme' },
    applicationSubmitted: { en: 'Applying for a loan', tr: 'Kredi başvurusu' },
  },

  history: { en: 'History', tr: 'Geçmiş' },
  decision: { en: 'Decision', tr: 'Karar' },
  closed: {
    en: 'This application is closed. Its status can no longer change.',
    tr: 'Bu başvuru sonuçlandı. Durumu artık değiştirilemez.',
  },
  decisions: {
    approved: { en: 'Approve', tr: 'Onayla' },
    rejected: { en: 'Reject', tr: 'Reddet' },
    underReview: { en: 'Start review', tr: 'İncelemeye al' },
    withdrawn: { en: 'Withdraw', tr: 'Geri çek' },
  },
  decisionHints: {
    approved: {
      en: 'The applicant is notified. An approval cannot be undone.',
      tr: 'Başvurana bildirim gider. Onay geri alınamaz.',
    },
    rejected: {
      en: 'The applicant is notified. A rejection cannot be undone.',
      tr: 'Başvurana bildirim gider. Ret kararı geri alınamaz.',
    },
    underReview: {
      en: 'The applicant is told that the review has begun.',
      tr: 'Başvurana incelemenin başladığı bildirilir.',
    },
    withdrawn: {
      en: 'Closes the application without a decision, and takes back its %{points} points. This cannot be undone.',
      tr: 'Başvuru karar verilmeden kapanır ve kazandırdığı %{points} puan silinir. Bu işlem geri alınamaz.',
    },
  },
  reason: { en: 'Reason', tr: 'Gerekçe' },
  optionalReason: { en: 'Reason (optional)', tr: 'Gerekçe (isteğe bağlı)' },
  reasonHint: {
    en: 'The applicant reads this in the app. Their language is %{language}.',
    tr: 'Başvuran bunu uygulamada okur. Kullandığı dil: %{language}.',
  },
  decisionSaved: {
    en: 'Saved. The applicant has been notified.',
    tr: 'Kaydedildi. Başvurana bildirim gönderildi.',
  },
};
