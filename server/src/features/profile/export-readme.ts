import type { Language } from '@farm/core/text/language';

export const exportReadmes: Record<Language, string> = {
  tr: `Hesabınızdaki bilgiler

CSV dosyalarını Excel gibi bir tablo programıyla açın. Sütunlar noktalı virgülle ayrılır.
Boş bir dosya, o türden kaydınız olmadığını gösterir. 1 evet, 0 hayır demektir.
Alanlar hektar (1 hektar = 10 dekar), saatler UTC, sınırlar GeoJSON olarak yazılır.

profile.csv            Adınız, iletişim bilginiz ve bölgeniz
fields.csv             Tarlalarınız ve sınırları
seasons.csv            Ürünler ve ekim tarihleri
past-field-areas.csv   Sınırını yeniden çizdiğiniz tarlaların eski alanları
activities.csv         Kaydettiğiniz işlemler
photos/                İşlemlerin fotoğrafları
scenes.csv             Uydu görüntülerinin ölçümleri
drops.csv              Bitki sağlığında görülen düşüşler
zones.csv              Kırmızı bölgeler
applications.csv       Kredi başvurularınız ve geçmişleri
submitted-records/     Her başvuruyla bankaya giden sezon kayıtları (JSON)
score-events.csv       Puan geçmişiniz
notifications.csv      Bildirimleriniz
push-toggles.csv       Bildirim ayarlarınız
sessions.csv           Açık oturumlarınız
`,
  en: `The data in your account

Open the CSV files in a spreadsheet program. Semicolons separate the columns, and numbers have
a decimal comma. An empty file means that you have no such records. 1 means yes and 0 means no.
Areas are in hectares (1 hectare = 10 dekar), times in UTC and boundaries in GeoJSON.

profile.csv            Your name, contact and region
fields.csv             Your fields and their boundaries
seasons.csv            Crops and sowing dates
past-field-areas.csv   The earlier areas of fields that you redrew
activities.csv         The activities that you logged
photos/                The photos of those activities
scenes.csv             The figures of each satellite image
drops.csv              Falls in crop health
zones.csv              Red zones
applications.csv       Your loan applications and their histories
submitted-records/     The season records that each application sent to the bank (JSON)
score-events.csv       Your points history
notifications.csv      Your notifications
push-toggles.csv       Your notification settings
sessions.csv           Your open sign-ins
`,
};
