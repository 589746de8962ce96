import type { welcome as en } from '../en/welcome';

export const welcome: typeof en = {
  headline: 'Hayatına ayak uyduran yarış planı.',
  subline: 'Bugün ne koşacağını ve nedenini bil. Koşuların ve sağlık verilerin telefonunda kalır.',
  continueWithEmail: 'E-posta ile devam et',
  signedOut:
    'Oturumun sona erdi, yeniden giriş yapman gerekiyor. Koşuların ve planın bu telefonda duruyor.',
  signingIn: 'Giriş yapılıyor',
  deletion: {
    retrying: 'Tekrar deneniyor…',
    inProgress: { title: 'Hesabın siliniyor', message: 'Birkaç saniye sürer.' },
    pending: {
      title: 'Hesabın silinmeyi bekliyor',
      message:
        'Verilerin bu telefondan silindi ama sunucumuz henüz onaylamadı. Pacelight açıkken denemeyi sürdürür; şimdilik uygulamayı kaldırma.',
    },
    deleted: {
      title: 'Hesabın silindi',
      message: 'Bu telefondan da sunucumuzdan da kaldırıldı. Bizimle koştuğun için teşekkürler.',
    },
    unconfirmed: {
      title: 'Verilerin bu telefondan silindi',
      message:
        'Sunucumuz o girişi artık tanımıyor; hesabın da büyük olasılıkla silindi. Giriş yaptığında geri gelirse bir kez daha sil.',
    },
    failed: {
      title: 'Silme tamamlanamadı',
      message: 'Pacelight telefonun depolama alanına erişemedi; denemeyi sürdürecek.',
    },
  },
  email: {
    title: 'E-posta adresin ne?',
    body: 'Sana {{digitCount}} haneli bir kod göndereceğiz. Şifre yok; ilk kez geliyorsan da geri dönüyorsan da adımlar aynı.',
    label: 'E-posta',
    placeholder: 'sen@example.com',
    submit: 'Kodu gönder',
  },
  code: {
    title: 'Gelen kutuna bak',
    body: '{{email}} adresine bir kod gönderdik. {{minuteCount}} dakika geçerli.',
    label: '{{digitCount}} haneli kod',
    submit: 'Giriş yap',
    resend: 'Yeni kod gönder',
    resendIn: 'Yeni kod için {{time}}',
    resent: 'Yeni kodun yolda.',
    spamHint: 'Gelmedi mi? Spam klasörüne de bak.',
  },
  errors: {
    emailEmpty: 'E-posta adresini yaz.',
    emailTooLong: 'Bu, bir e-posta adresi için fazla uzun.',
    emailInvalid: 'Bu bir e-posta adresine benzemiyor. sen@example.com gibi yaz.',
    codeLength: 'Kod {{digitCount}} haneli olmalı.',
    wrongCode: 'Kod doğru değil. Son gelen e-postaya bakıp tekrar dene.',
    expiredCode: 'Bu kodun süresi dolmuş. Yeni bir kod iste.',
    lockedCode: 'Bu kod için çok fazla yanlış deneme oldu. Yeni bir kod iste.',
    rateLimited: 'Çok fazla deneme oldu. {{duration}} sonra tekrar dene.',
    mailUnavailable: 'E-postayı şu an gönderemedik. Birazdan tekrar dene.',
    appleFailed: 'Apple ile giriş yapılamadı. Tekrar dene ya da e-posta ile devam et.',
    deletionPending:
      'Bu hesabın silinmesi sürüyor. Yeni bir hesap açmak için birazdan tekrar dene.',
    storageFailed: 'Girişin bu telefona kaydedilemedi. Biraz yer açıp tekrar dene.',
    unreachable: 'Giriş yapmak için internete bağlan, sonra tekrar dene.',
    unexpected: 'Bizim tarafta bir sorun çıktı. Birazdan tekrar dene.',
  },
};
