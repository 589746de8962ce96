import type { app as en } from '../en/app';

export const app: typeof en = {
  failure: {
    unknown: {
      title: 'Bir şeyler ters gitti',
      message:
        'Koşuların ve planın telefonunda duruyor. Tekrar dene; sorun sürerse Pacelight’ı kapatıp yeniden aç.',
    },
    storage: {
      title: 'Verilerin açılamadı',
      message: 'Hiçbir şey silinmedi. Telefonunda yer azaldıysa biraz yer açıp tekrar dene.',
    },
  },
};
