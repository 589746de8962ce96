import type { reminder as en } from '../en/reminder';

export const reminder: typeof en = {
  section: 'Bildirimler',
  title: 'Sabah hatırlatması',
  subtitle: 'Günün koşusu ve nedeni, uygulamayı açmadan',
  time: 'Hatırlatma saati',
  hour: 'Saat',
  minute: 'Dakika',
  denied: 'Pacelight bildirimleri kapalı. Hatırlatma almak için telefonunun ayarlarından izin ver.',
  scheduleFailed: 'Sabah hatırlatman kurulamadı. Ayarlar’dan kapatıp yeniden aç.',
  runTitle: 'Bugün: {{name}} · toplam {{amount}}',
  restTitle: 'Bugün: {{name}}',
};
