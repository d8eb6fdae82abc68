/** The words for an application, which the applicant and the bank's staff must read alike. */
export const loanLabels = {
  purpose: { en: 'Purpose', tr: 'Kullanım amacı' },
  nationalId: { en: 'National ID', tr: 'T.C. kimlik no' },
  plans: {
    monthly: { en: 'Monthly', tr: 'Aylık' },
    halfYearly: { en: 'Half-yearly', tr: '6 ayda bir' },
    yearly: { en: 'Yearly, at harvest', tr: 'Yılda bir, hasatta' },
  },
  statuses: {
    draft: { en: 'Draft', tr: 'Taslak' },
    submitted: { en: 'Submitted', tr: 'Gönderildi' },
    underReview: { en: 'Under review', tr: 'İnceleniyor' },
    approved: { en: 'Approved', tr: 'Onaylandı' },
    rejected: { en: 'Rejected', tr: 'Reddedildi' },
    withdrawn: { en: 'Withdrawn', tr: 'Geri çekildi' },
  },
} as const;
