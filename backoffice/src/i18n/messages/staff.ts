import { cropNames } from '@farm/core/crops/crop-names';
import { tierLabels } from '@farm/core/score/tier-labels';

import { campaignMessages } from './campaigns';
import { loanMessages } from './loans';
import { priceMessages } from './prices';
import { uiMessages } from './ui';

export const staffMessages = {
  title: { en: 'Staff', tr: 'Personel' },
  role: { en: 'Role', tr: 'Rol' },
  roles: {
    admin: { en: 'Admin', tr: 'Yönetici' },
    creditOfficer: { en: 'Credit officer', tr: 'Kredi yetkilisi' },
    editor: { en: 'Editor', tr: 'Editör' },
  },
  roleHints: {
    admin: {
      en: 'everything, with staff and the audit log',
      tr: 'personel ve denetim kaydı dahil her şey',
    },
    creditOfficer: { en: 'loan applications', tr: 'kredi başvuruları' },
    editor: { en: 'campaigns, benefits and prices', tr: 'kampanyalar, avantajlar ve fiyatlar' },
  },
  status: { en: 'Status', tr: 'Durum' },
  statuses: {
    invited: { en: 'Invited', tr: 'Davet edildi' },
    active: { en: 'Active', tr: 'Etkin' },
    deactivated: { en: 'Deactivated', tr: 'Erişimi kapalı' },
  },
  actions: { en: 'Actions', tr: 'İşlemler' },
  ownAccount: { en: 'Your account', tr: 'Sizin hesabınız' },
  invite: { en: 'Invite staff', tr: 'Personel davet et' },
  inviteHint: {
    en: 'You get a link to pass on. With it, they set a password and an authenticator app.',
    tr: 'Kişiye iletmeniz için bir bağlantı oluşturulur. Şifresini ve doğrulama uygulamasını bu bağlantıyla kurar.',
  },
  createLink: { en: 'Create link', tr: 'Bağlantı oluştur' },
  linkTitle: { en: 'The invitation is ready', tr: 'Davet hazır' },
  link: { en: 'Invitation link', tr: 'Davet bağlantısı' },
  linkHint: {
    en: 'Give this link only to %{email}. It works once, until %{expiry}, and is not shown again.',
    tr: 'Bu bağlantıyı yalnızca %{email} adresinin sahibine iletin. Tek kullanımlıktır ve bir daha gösterilmez. Son geçerlilik: %{expiry}.',
  },
  copyLink: { en: 'Copy link', tr: 'Bağlantıyı kopyala' },
  copied: { en: 'Copied', tr: 'Kopyalandı' },
  copyFailed: {
    en: 'The browser refused to copy. Select the link and copy it.',
    tr: 'Tarayıcı kopyalamaya izin vermedi. Bağlantıyı seçip kopyalayın.',
  },
  changeRole: { en: 'Change role', tr: 'Rolü değiştir' },
  changeRoleHint: {
    en: 'The new role of %{email} applies at once.',
    tr: '%{email} için yeni rol hemen geçerli olur.',
  },
  reinvite: { en: 'Invite again', tr: 'Yeniden davet et' },
  reinviteHint: {
    en: '%{email} is signed out, and their password, authenticator and earlier link stop working. They set up the account again with the new link.',
    tr: '%{email} hesabının oturumları kapanır; şifresi, doğrulama anahtarı ve önceki bağlantısı geçersiz olur. Hesap yeni bağlantıyla baştan kurulur.',
  },
  deactivate: { en: 'Deactivate', tr: 'Erişimi kapat' },
  deactivateHint: {
    en: '%{email} is signed out at once, and cannot sign in until invited again. Their entries stay in the audit log.',
    tr: '%{email} hesabının oturumları hemen kapanır ve yeniden davet edilene kadar giriş yapılamaz. İşlemleri denetim kaydında kalır.',
  },
};

export const auditMessages = {
  title: { en: 'Audit log', tr: 'Denetim kaydı' },
  time: { en: 'Time', tr: 'Zaman' },
  actor: { en: 'Done by', tr: 'İşlemi yapan' },
  serverCommand: { en: 'Server command', tr: 'Sunucu komutu' },
  action: { en: 'Action', tr: 'İşlem' },
  target: { en: 'Record', tr: 'İlgili kayıt' },
  targetId: { en: 'Reference or record ID', tr: 'Başvuru no, kayıt kimliği' },
  details: { en: 'Details', tr: 'Ayrıntılar' },
  actions: {
    applicationStatusChanged: {
      en: 'Application status changed',
      tr: 'Başvuru durumu değiştirildi',
    },
    applicationExported: { en: 'Application exported', tr: 'Başvuru dosyası indirildi' },
    nationalIdRevealed: { en: 'National ID revealed', tr: 'Kimlik numarası görüntülendi' },
    campaignCreated: { en: 'Campaign created', tr: 'Kampanya oluşturuldu' },
    campaignUpdated: { en: 'Campaign changed', tr: 'Kampanya değiştirildi' },
    campaignDeleted: { en: 'Campaign deleted', tr: 'Kampanya silindi' },
    benefitCreated: { en: 'Benefit added', tr: 'Avantaj eklendi' },
    benefitUpdated: { en: 'Benefit changed', tr: 'Avantaj değiştirildi' },
    benefitDeleted: { en: 'Benefit deleted', tr: 'Avantaj silindi' },
    priceCreated: { en: 'Price entered', tr: 'Fiyat girildi' },
    priceUpdated: { en: 'Price changed', tr: 'Fiyat değiştirildi' },
    priceDeleted: { en: 'Price deleted', tr: 'Fiyat silindi' },
    pricesImported: { en: 'Prices imported', tr: 'Fiyatlar dosyadan aktarıldı' },
    staffInvited: { en: 'Staff invited', tr: 'Personel davet edildi' },
    staffReinvited: { en: 'Staff invited again', tr: 'Personel yeniden davet edildi' },
    invitationAccepted: { en: 'Invitation accepted', tr: 'Davet kabul edildi' },
    staffRoleChanged: { en: 'Role changed', tr: 'Rol değiştirildi' },
    staffDeactivated: { en: 'Staff deactivated', tr: 'Personelin erişimi kapatıldı' },
  },
  detailKeys: {
    role: staffMessages.role,
    from: { en: 'Before', tr: 'Önce' },
    to: { en: 'After', tr: 'Sonra' },
    previousStatus: { en: 'Previous status', tr: 'Önceki durum' },
    status: loanMessages.status,
    tier: loanMessages.tier,
    crop: loanMessages.crop,
    title: campaignMessages.title,
    ...uiMessages.languages,
    validFrom: uiMessages.fromDate,
    validTo: uiMessages.toDate,
    monthlyRatePct: { en: 'Monthly rate (%)', tr: 'Aylık faiz (%)' },
    publishAt: { en: 'Publication', tr: 'Yayın zamanı' },
    market: priceMessages.market,
    grade: priceMessages.grade,
    date: priceMessages.date,
    pricePerKg: { en: 'Price (TL/kg)', tr: 'Fiyat (TL/kg)' },
    addedCount: { en: 'Added', tr: 'Eklenen' },
    changedCount: { en: 'Changed', tr: 'Değişen' },
    acceptedQueryCount: { en: 'Unusual prices imported', tr: 'Aktarılan şüpheli fiyat' },
    withheldCount: { en: 'Unusual prices skipped', tr: 'Atlanan şüpheli fiyat' },
    isMappingChanged: { en: 'Mapping changed', tr: 'Eşleştirme değişti' },
    fileSha256: { en: 'File SHA-256', tr: 'Dosya özeti (SHA-256)' },
  },
  detailValues: {
    ...staffMessages.roles,
    ...loanMessages.statuses,
    ...tierLabels,
    ...cropNames,
    true: uiMessages.yes,
    false: uiMessages.no,
  },
};
