import type { share as en } from '../en/share';

export const share: typeof en = {
  shareImage: 'Görseli paylaş',
  unavailable: 'Bu telefonda paylaşım kullanılamıyor. Ekran görüntüsü de işini görür.',
  exportFailed: 'Görseli oluşturamadık. Telefonunda boş yer olduğundan emin olup tekrar dene.',
  title: 'Paylaş',
  privacy: 'Görselde rota ya da konum bilgisi yok.',
  variantLabel: 'Kart stili',
  variants: { classic: 'Klasik', neon: 'Neon', sticker: 'Çıkartma' },
  missing: { title: 'Bu koşu artık yok', message: 'Silindiği için paylaşılacak bir şey kalmadı.' },
  card: {
    weekdayRun: '{{weekday}} koşusu',
    units: { km: 'Kilometre', mi: 'Mil' },
    paceByUnit: { km: 'Her kilometrede tempo', mi: 'Her milde tempo' },
    fastest: 'En hızlı {{pace}}',
    streak: 'Seri',
    days_one: '{{count}} gün',
    days_other: '{{count}} gün',
    bests: {
      '1k': '1K rekorum',
      '5k': '5K rekorum',
      '10k': '10K rekorum',
      half: 'Yarı maraton rekorum',
      marathon: 'Maraton rekorum',
    },
  },
  photo: {
    promptTitle: 'Fotoğrafın buraya gelecek',
    promptMessage: 'Çıkartmayı istediğin yere koy.\nFotoğrafın konumu asla paylaşılmaz.',
    choose: 'Fotoğraf seç',
    change: 'Fotoğrafı değiştir',
    failed: 'Bu fotoğrafı açamadık. Başka birini dene.',
    deniedTitle: 'Fotoğraf erişimi kapalı',
    deniedMessage:
      'Çıkartmayı kendi fotoğrafına koymak için Ayarlar’dan Pacelight’a fotoğraf izni ver. Klasik ve Neon izin olmadan da çalışır.',
  },
  sticker: {
    hint: 'Sürükle, iki parmakla büyüt',
    move: 'Çıkartmayı sonraki konuma taşı',
    shrink: 'Çıkartmayı küçült',
    enlarge: 'Çıkartmayı büyüt',
    anchors: {
      bottomLeft: 'Sol alt',
      topLeft: 'Sol üst',
      topRight: 'Sağ üst',
      bottomRight: 'Sağ alt',
      center: 'Orta',
    },
  },
};
