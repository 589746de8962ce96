import type { share as en } from '../en/share';

export const share: typeof en = {
  shareImage: 'Görseli paylaş',
  unavailable: 'Bu telefonda paylaşım kullanılamıyor. Ekran görüntüsü de işini görür.',
  exportFailed: 'Görseli oluşturamadık. Telefonunda boş yer olduğundan emin olup tekrar dene.',
};
