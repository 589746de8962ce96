import type { legal as en } from '../en/legal';

export const legal: typeof en = {
  terms: {
    title: 'Kullanım koşulları',
    health: {
      heading: 'Yol gösterir, tıbbi tavsiye vermez',
      text: 'Pacelight, genel koşu bilimine dayanarak antrenman önerir. Seni muayene edemez, tanı koyamaz. Göğsün ağrırsa, bayılacak gibi olursan ya da geçmeyen veya koşunu değiştiren bir ağrın varsa dur ve doktora görün.',
    },
    free: {
      heading: 'Ücretsiz ve Pro',
      text: 'Koşuların ve ilerlemen ücretsizdir. Yarış planı ve koçluk özellikleri için Pro gerekir. Pro bittiğinde yarışın ve planın silinmez; sen dönene kadar gizlenir.',
    },
    trial: {
      heading: 'Ücretsiz deneme',
      text: 'Her hesap Pro’yu bir kez, {{trialDayCount}} gün boyunca deneyebilir. Deneme için ödeme bilgisi gerekmez; kendiliğinden biter ve ücretli aboneliğe dönüşmez.',
    },
    subscription: {
      heading: 'Abonelikler',
      text: 'Abonelik sunulan yerlerde uygulama mağazan gösterilen ücreti alır ve mağaza hesabından iptal edene kadar her ay ya da her yıl yeniler. İptal edersen Pro, ödediğin dönemin sonuna kadar sürer. İadelerde mağazanın kuralları geçerlidir.',
    },
  },
  privacy: {
    title: 'Gizlilik',
    phone: {
      heading: 'Telefonunda kalanlar',
      text: 'Koşuların, nabzın, uykun, yarışın, planın, beslenme kayıtların ve analiz videoların bu telefonda saklanır ve hesaplanır. Bize hiç gönderilmez; bu yüzden onları başka bir telefona geri yükleyemeyiz.',
    },
    server: {
      heading: 'Sunucumuzda tutulanlar',
      text: 'E-posta adresin ya da Apple girişin, dilin, birimin, kilon, kafein tercihin, girişlerin ve deneme ya da abonelik durumun. Giriş denemelerini sınırlamak için ağ adresin de kullanılır. Sana yalnızca giriş kodu göndeririz.',
    },
    health: {
      heading: 'Sağlık verilerin',
      text: 'İzin verirsen Pacelight antrenman, mesafe, nabız, dinlenik nabız, nabız değişkenliği ve uyku verilerini okur. Oraya hiçbir şey yazmaz; izni telefonunun ayarlarından geri alabilirsin.',
    },
    backups: {
      heading: 'Telefon yedekleri',
      text: 'Koşuların, nabzın, uykun, planın ve analiz videoların iCloud, Google ya da bilgisayar yedeklerine girmez. Yeni telefona geçersen Pacelight koşularını sağlık uygulamandan yeniden okur; planın, beslenme kayıtların, form analizlerin ve elle eklediğin koşular ise taşınmaz.',
    },
    deletion: {
      heading: 'Hesabını silmek',
      text: 'Ayarlar’daki Hesabı sil, verilerini bu telefondan hemen, sunucumuzdan ise bağlantı kurulur kurulmaz siler. Başka telefonlara ve sağlık uygulamana dokunmaz; mağaza aboneliğini de iptal etmez.',
    },
    tracking: {
      heading: 'Reklam yok, takip yok',
      text: 'Pacelight’ta reklam ya da kullanım analizi yoktur. Ödemeler uygulama mağazandan geçer; kart bilgilerini hiç görmeyiz.',
    },
  },
};
