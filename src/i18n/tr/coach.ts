import type { coach as en } from '../en/coach';

export const coach: typeof en = {
  label: 'Koç',
  tipLabel: 'Şunu dene',
  paceGap: '{{seconds}} sn{{perUnit}}',
  locked: {
    badge: 'Pro',
    title: 'Bu koşu ne anlatıyor?',
    message: 'Koç tempona ve nabzına bakar, bir sonraki koşun için tek bir öneri verir.',
    action: 'Koç notlarını aç',
  },
  headlines: {
    estimate: ['Yaptın, sayıldı', 'Bir antrenman daha tamam', 'Bunu da hallettin'],
    noDistance: ['Koştuğun her dakika sayılır', 'Dakikalar hanene yazıldı', 'Süre odaklı bir koşu'],
    gpsJump: ['GPS yolunu şaşırmış', 'Bu koşuda sinyal sıçramış', 'Kayıtta GPS hatası var'],
    totalsOnly: ['Bir koşu daha cepte', 'Emeğin kayda geçti', 'Günlüğe bir koşu daha'],
    shortRun: ['Kısa ama sayılır', 'Kısacık bir koşu', 'Önemli olan kapıdan çıkmak'],
    runWalk: ['Koştun, yürüdün, bitirdin', 'Dayanıklılık böyle başlar', 'Bir adım daha ileri'],
    stops: ['Dur kalklı bir koşu', 'Parça parça bir koşu', 'Molalı bir koşu'],
    easyTooFast: [
      'Hafif gün için fazla hızlı',
      'Hafif koşuda gaza gelmişsin',
      'Gerekenden hızlıydın',
    ],
    easyControlled: [
      'Tam planlandığı gibi hafif',
      'Kendini tutmayı bildin',
      'Hafif gün böyle olur',
    ],
    longSteady: ['Uzun ve dengeli', 'Sonuna kadar korudun', 'Gerçek bir dayanıklılık koşusu'],
    evenPace: ['Baştan sona dengeli', 'Ritmini buldun, bırakmadın', 'Gayet düzenli bir tempo'],
    unevenPace: ['Tempon dalgalandı', 'Bir hızlandın, bir yavaşladın', 'Ritim gidip geldi'],
    negativeSplit: [
      'Sabırlı başlangıç, güçlü bitiş',
      'En iyisini sona sakladın',
      'İkinci yarıda açıldın',
    ],
    fade: ['Tempo sonradan düştü', 'Başı sonundan hızlıydı', 'Sonlara doğru yavaşladın'],
    heartRateDrift: [
      'Tempo sabit, efor yükseldi',
      'Kalbin sonlarda daha çok çalıştı',
      'Aynı tempo giderek zorlaştı',
    ],
    repeatsEven: ['Tekrarlar saat gibi', 'Son tekrara kadar güçlü', 'İyi ayarlanmış bir set'],
    repeatsFade: ['Son tekrar ağır geldi', 'Sete hızlı girdin', 'Tekrarlar sonda yavaşladı'],
    repeatsUneven: [
      'İnişli çıkışlı bir set',
      'Tekrar temponu arıyorsun',
      'Tekrarlar birbirini tutmadı',
    ],
    sustainedEffort: ['Güçlü bir orta bölüm', 'Hızlandın ve korudun', 'Sağlam bir hızlı bölüm'],
    fastFinish: [
      'Yorgun bacakla hızlı bitirdin',
      'Güçlü bir kapanış',
      'Sonda bir vitesin daha varmış',
    ],
    workOnTarget: ['Tam temposunda', 'Hedefi tutturdun', 'Zorlu ama kontrollü'],
    workTooFast: ['İstenenden hızlı koştun', 'Hedefin önüne geçtin', 'Gerekenden fazlasını verdin'],
    workTooSlow: ['Hedefin gerisinde kaldın', 'Hedef bu kez zorladı', 'Plandan yavaş ama faydalı'],
    workNotFound: [
      'Tek viteste bir koşu',
      'Hızlı bölümü olmayan bir koşu',
      'Planlanandan daha sakin',
    ],
    raceGoalMet: ['Hedefine ulaştın', 'Hedef tamam', 'İşte bunun için çalışmıştın'],
    raceWellPaced: ['Temposu iyi ayarlanmış bir yarış', 'Aklınla yarıştın', 'Sonuna kadar güçlü'],
    raceFade: ['Zorlaşınca da bırakmadın', 'Emekle koşulmuş bir yarış', 'Zorlu bir ikinci yarı'],
    raceFinished: ['Yarış günü geride kaldı', 'Yarışını koştun', 'Bir yarış daha cepte'],
  },
  observations: {
    summary: '{{distanceKm}} koştun: süren {{durationSec}}, tempon {{averagePace}}{{perUnit}}.',
    estimate:
      'Planlanan {{distanceKm}} haftalık mesafene eklendi. Rakamlar plandan geldiği için yorumlanacak gerçek bir tempo yok.',
    noDistance:
      '{{durationSec}} boyunca koştun ama mesafe kaydedilmemiş. Koşu bandında bu sık olur; yorumlanacak bir tempo yok.',
    averageHr: 'Ortalama nabzın {{averageBpm}} oldu.',
    totalsOnly: 'Temponun yol boyunca nasıl değiştiğini görecek kadar ayrıntı yok.',
    gpsJump:
      'Yaklaşık {{jumpKm}}, kimsenin koşamayacağı bir hızda kaydedilmiş; ortalama tempo yanıltabilir. O bölüm rekorlara sayılmaz.',
    typicalSplit: 'Geri kalanında tipik tempon {{typicalPace}}{{perUnit}} oldu.',
    splitTrend: 'Başlarda {{firstPace}} olan tempon son üçte birde {{lastPace}} oldu.',
    runWalk:
      'Yürüyüş molaları da buna dahil. Onlar antrenmanın parçası, temponun dalgalanması normal.',
    stops: 'Toplam {{stoppedSec}} durdun; buradaki tempolara molalar dahil değil.',
    halves: 'İlk yarıyı {{firstPace}}{{perUnit}}, ikinci yarıyı {{secondPace}} tempoyla koştun.',
    halvesFaster:
      'İlk yarıyı {{firstPace}}{{perUnit}} ile geçtin, ikinci yarıda hızlanıp {{secondPace}} ile koştun.',
    halvesSlower:
      'İlk yarıyı {{firstPace}}{{perUnit}} ile geçtin, ikinci yarıda {{secondPace}} temposuna düştün.',
    lateFade:
      'İlk {{heldKm}} boyunca ortalaman {{firstPace}}{{perUnit}}, oradan bitişe kadar {{secondPace}} oldu.',
    splitRange: 'Ara tempoların {{fastPace}} ile {{slowPace}}{{perUnit}} arasında değişti.',
    heartRateSteady:
      'Nabzın temponla uyumlu gitti: ilk yarıda {{firstBpm}}, ikinci yarıda {{secondBpm}}.',
    heartRateDrift:
      'Nabzın ilk yarıda {{firstBpm}} iken ikinci yarıda {{secondBpm}} oldu; yani her atımda {{driftPct}} daha az yol aldın.',
    easyTooFast:
      'Ortalaman {{averagePace}}{{perUnit}}; planlanan aralıktan ({{fastPace}}–{{slowPace}}) {{paceGap}} daha hızlı.',
    easyInRange:
      'Ortalaman {{averagePace}}{{perUnit}}; planlanan aralığın ({{fastPace}}–{{slowPace}}) içinde.',
    easyNearRange:
      'Ortalaman {{averagePace}}{{perUnit}}; planlanan aralıktan ({{fastPace}}–{{slowPace}}) azıcık hızlı.',
    easySlower:
      'Ortalaman {{averagePace}}{{perUnit}}; planlanan aralıktan ({{fastPace}}–{{slowPace}}) yavaş, hiç sorun değil.',
    repeats: 'Yaklaşık {{workPace}}{{perUnit}} tempoyla {{repeatCount}} hızlı tekrar koştun.',
    repeatsPlanned:
      'Kayıtta yaklaşık {{workPace}}{{perUnit}} tempolu {{repeatCount}} hızlı bölüm görünüyor; planda {{plannedCount}} tane vardı.',
    repeatsRange: 'En hızlısı {{fastPace}}, en yavaşı {{slowPace}} oldu.',
    repeatsFade: 'İlki {{firstPace}}, sonuncusu {{lastPace}} oldu.',
    sustained:
      'Yaklaşık {{workKm}} boyunca {{workPace}}{{perUnit}} temposunu korudun, kalanını {{easyPace}} ile koştun.',
    plannedWork:
      'Antrenmanın hızlanmanı istediği yerde ortalaman {{workPace}}{{perUnit}}, geri kalanında {{easyPace}} oldu.',
    finish:
      '{{easyPace}}{{perUnit}} ile gittikten sonra son {{workKm}} boyunca {{workPace}} ile koştun.',
    workNotFound:
      'Antrenmandaki hızlı bölüm, koşunun geri kalanından ayırt edilmiyor. Mesafe yine de sayılır.',
    targetMet: 'Bu, hedefle ({{fastPace}}–{{slowPace}}) gayet uyumlu.',
    targetFaster: 'Bu, hedeften ({{fastPace}}–{{slowPace}}) {{paceGap}} daha hızlı.',
    targetSlower: 'Bu, hedeften ({{fastPace}}–{{slowPace}}) {{paceGap}} daha yavaş.',
    raceResult:
      'Yarışta {{distanceKm}} koştun: süren {{durationSec}}, tempon {{averagePace}}{{perUnit}}.',
    raceTime: 'Saatindeki süre {{durationSec}}.',
    goalMet: '{{goalSec}} hedefini tutturdun.',
    goalMissed: '{{goalSec}} hedefinin {{differenceSec}} gerisinde kaldın.',
    overDistance: 'Planda {{targetKm}} vardı, {{differenceKm}} fazlasını koştun.',
    underDistance:
      'Planda {{targetKm}} vardı, {{differenceKm}} eksik kaldı; telafi etmene gerek yok.',
    longestRecent: 'Bu, {{differenceKm}} farkla son dört haftanın en uzun koşusu.',
    lowerHeartRate:
      'Ortalama nabzın {{averageBpm}}; bu tempodaki son koşularından {{differenceBpm}} atım düşük.',
    fasterThanUsual:
      'Ortalamada, son dört haftadaki alışılmış tempondan ({{usualPace}}) {{paceGap}} daha hızlıydın.',
    slowerThanUsual:
      'Ortalamada, son dört haftadaki alışılmış tempondan ({{usualPace}}) {{paceGap}} daha sakindin.',
  },
  tips: {
    record: [
      'Bir sonrakini ara süreleri paylaşan bir saat ya da uygulamayla kaydet, temponu gör.',
      'Bir dahaki sefere yarı yolda sürene bak, dönüşü biraz daha hızlı koşmaya çalış.',
      'Sıradaki hafif koşunda yüksek sesle tam bir cümle kur. Kuramıyorsan yavaşla.',
    ],
    calibrate: [
      'Bir dahaki sefere saatinin kapalı alan koşusu modunu aç, mesafeyi de kaydetsin.',
      'İçeride hissine göre koş: hafif demek, tam cümlelerle konuşabilmek demek.',
      'Koşu bandında karşına bir vantilatör koy. Sıcakta aynı tempo daha zor gelir.',
    ],
    gps: [
      'Başlamadan önce açık alanda, saatin ya da telefonun GPS’i bulana kadar bekle.',
      'Kayıt sırasında pil tasarrufunu kapat; GPS’i kesebiliyor.',
      'Yüksek binaların arasında ve tünellerde ekrandaki tempoya değil, hissine güven.',
    ],
    build: [
      'Bir dahaki sefere konuşabildiğin tempoda beş rahat dakika ekle.',
      'Sıradaki koşunun gününü şimdiden seç. Düzenli koşmak, uzun koşmaktan önemli.',
      'Bir sonrakine birkaç dakika canlı yürüyüşle başla.',
    ],
    runWalk: [
      'Yürüyüş molalarını yorulmayı beklemeden, zamanında ver.',
      'Koşu bölümlerini konuşabileceğin kadar yavaş tut.',
      'Molalarda canlı yürü; yeniden koşuya geçmek kolaylaşır.',
    ],
    stops: [
      'Nefeslenmek için durduysan daha yavaş başla, durmadan nereye kadar gittiğine bak.',
      'Bir dahaki sefere kavşaksız bir parkur seç, ritmini bul.',
      'Mola gerektiğinde durmak yerine bir dakika yürümeyi dene.',
    ],
    slowDown: [
      'Sıradaki hafif günde tam cümle kurabilene kadar yavaşla. Gücün zorlu günlere kalsın.',
      'İlk on dakikayı içinden gelenden yavaş koş ve o tempoda kal.',
      'Saatine bir tempo uyarısı kur; hafif temponun üstüne çıkınca yavaşla.',
    ],
    form: [
      'Bir dahaki sefere on dakikada bir omuzlarını ve ellerini yokla, gevşet.',
      'Bir bölümü saate bakmadan koş; tempoyu hissinle tutturabiliyor musun, gör.',
      'Sıradaki koşunda bir dakika adımlarını dinle, biraz daha sessiz bas.',
    ],
    startSlower: [
      'Sebep yokuş ya da rüzgâr değilse, bir dahaki sefere ilk on dakikayı daha yavaş koş.',
      'Sıradaki koşuna, bunu bitirdiğin tempoyla başla.',
      'Yarı yola, daha yeni başlamış gibi hissederek varmayı hedefle.',
    ],
    evenEffort: [
      'Yokuşta temponun değişmesi doğru; sen nefesini sabit tut.',
      'Bir dahaki sefere düz bir parkur seç, ilk on dakikada tek bir tempoya otur.',
      'Hızlanmak istediğinde kendini tut, gücünü son beş dakikaya sakla.',
    ],
    fuel: [
      'Bu kadar uzun koşuda biraz daha yavaş başla, ilk yarım saatten itibaren beslen.',
      'Bir dahaki sefere ilk üçte biri istediğinden yavaş koş, enerjin bitmeden bir şeyler al.',
      'Birkaç saat önce karbonhidratlı bir öğün ye, ilk yarıyı sakin geç.',
    ],
    drift: [
      'Sıcak, susuzluk ve yorgunluk buna yol açabilir. Biraz daha yavaş başla, susadıkça iç.',
      'Bir dahaki sefere nabzın tırmanmaya başlayınca tempoyu biraz düşür.',
      'Daha serin bir saatte ya da bir kat ince giyinerek koş, ikinci yarını karşılaştır.',
    ],
    recover: [
      'Sıradaki koşunu gerçekten hafif tut ki bu emek forma dönüşsün.',
      'Böyle bir koşudan sonra bir iki saat içinde karbonhidrat ve protein al.',
      'Böyle koşuların akşamında erken yat. Vücut uykuda güçlenir.',
    ],
    firstRepeat: [
      'Bir dahaki sefere ilk tekrar en yavaşın olsun. Neredeyse fazla kolay gelmeli.',
      'Her tekrarın başında, düzeltmeye vakit varken tempona bak.',
      'Araları daha yavaş geç, her tekrara dinç başla.',
    ],
    holdTarget: [
      'İyi hissetsen de hedefte kal. Fazlası en çok toparlanma süreni uzatır.',
      'Hızlı bölüme aralığın yavaş ucundan gir, depoda biraz bırakarak bitir.',
      'Hızlı bölümün birinci dakikasında tempona bak; öndeysen gevşet.',
    ],
    byEffort: [
      'Ağır günlerde hissine göre koş: ancak birkaç kelime söyleyebileceğin kadar zorlu.',
      'Çıkmadan önce antrenmanın adımlarına bak, hızlı bölüm için düz bir yer seç.',
      'Sıradaki zorlu antrenmandan önceki günü çok hafif geçir.',
    ],
    afterRace: [
      'Bacakların kendine gelene kadar dinlen ya da yürü, sonra hafif koşularla dön.',
      'İşe yarayanları unutmadan yaz: tempo, kahvaltı, kıyafet.',
      'İyi ye, bol uyu, sıradaki koşularını kısa ve hafif tut.',
    ],
  },
};
