import type { app as en } from '../en/app';

export const app: typeof en = {
  failure: {
    unknown: {
      title: 'Bir şeyler ters gitti',
      message:
        'Koşuların ve planın telefonunda duruyor. Tekrar dene; sorun sürerse Pacelight’ı kapatıp yeniden aç.',
    },
    signIn: {
      title: 'Giriş bilgin okunamadı',
      message:
        'Koşuların ve planın telefonunda duruyor. Tekrar denemek işe yaramazsa aynı hesapla yeniden giriş yap.',
      action: 'Yeniden giriş yap',
    },
    storage: {
      title: 'Verilerin açılamadı',
      message: 'Hiçbir şey silinmedi. Telefonunda yer azaldıysa biraz yer açıp tekrar dene.',
    },
  },
  locked: {
    title: 'Bu özellik Pro’ya dahil',
    message: 'Hiçbir şey silinmedi; Pro’ya geçtiğin anda hepsi geri gelir.',
    action: 'Pro’yu incele',
  },
};
