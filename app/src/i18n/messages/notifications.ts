import type { MessageTree } from '@farm/core/text/message-tree';

export const notificationMessages = {
  tabs: {
    inbox: { en: 'Inbox', tr: 'Gelen kutusu' },
    settings: { en: 'Settings', tr: 'Ayarlar' },
  },
  unreadTabLabel: { en: 'Notifications, {{count}} unread', tr: 'Bildirimler, {{count}} okunmamış' },
  unread: { en: 'Unread', tr: 'Okunmadı' },
  markAllRead: { en: 'Mark all as read', tr: 'Tümünü okundu say' },
  empty: {
    title: { en: 'No notifications yet', tr: 'Henüz bildirim yok' },
    message: {
      en: 'Frost, heat and heavy rain alerts and new red zones will appear here.',
      tr: 'Don, aşırı sıcak ve şiddetli yağış uyarıları ile yeni kırmızı bölgeler burada görünür.',
    },
    action: { en: 'Choose phone alerts', tr: 'Telefon bildirimlerini seç' },
  },
  settings: {
    title: { en: 'Notify me on my phone', tr: 'Telefonuma bildirim gelsin' },
    note: {
      en: 'Everything reaches your inbox, even when these are off.',
      tr: 'Bunlar kapalı olsa da tüm bildirimler gelen kutunuza düşer.',
    },
  },
  kinds: {
    climate: {
      name: { en: 'Climate alerts', tr: 'Hava uyarıları' },
      description: { en: 'Frost, heat and heavy rain', tr: 'Don, aşırı sıcak ve şiddetli yağış' },
    },
    zone: {
      name: { en: 'Red zones', tr: 'Kırmızı bölgeler' },
      description: {
        en: 'New damage seen from the satellite',
        tr: 'Uydudan görülen yeni zararlar',
      },
    },
    campaign: {
      name: { en: 'Campaign notices', tr: 'Kampanya duyuruları' },
      description: { en: 'The bank’s new loan offers', tr: 'Bankanın yeni kredi fırsatları' },
    },
    application: {
      name: { en: 'Loan applications', tr: 'Kredi başvuruları' },
      description: { en: 'News of your applications', tr: 'Başvurularınızdaki gelişmeler' },
    },
  },
  problems: {
    refused: {
      message: {
        en: 'Notifications are blocked. Allow them in your phone’s Settings, then come back here.',
        tr: 'Bildirim izni verilmedi. Telefonun ayarlarından izin verip buraya dönün.',
      },
      action: { en: 'Open Settings', tr: 'Ayarları aç' },
    },
    notAllowed: {
      message: {
        en: 'This phone needs your permission to show notifications.',
        tr: 'Bildirimlerin bu telefonda görünmesi için izniniz gerekiyor.',
      },
      action: { en: 'Allow notifications', tr: 'Bildirimlere izin ver' },
    },
    notRegistered: {
      message: {
        en: 'Notifications could not be set up on this phone. Check your connection.',
        tr: 'Bildirimler bu telefonda açılamadı. Bağlantınızı kontrol edin.',
      },
      action: { en: 'Try again', tr: 'Tekrar dene' },
    },
  },
} as const satisfies MessageTree;
