/** Model-translated, with the app's glossary. */
export const tr = {
  signInMail: {
    subject: 'Habit Tracker Crews kodun: {{code}}',
    text: `Giriş yapmak için bu kodu Habit Tracker Crews uygulamasına gir:

{{code}}

Kod tek kullanımlıktır ve {{minutes}} dakika geçerlidir. Kodu sen istemediysen bu e-postayı yok sayabilirsin.
`,
  },
  push: {
    nudge: '{{name}} seni dürttü. Bugün “{{habit}}” için hâlâ vakit var.',
    photo: '{{name}} bir fotoğraf paylaştı.',
  },

  getApp: {
    title: 'Her küçük adım sayılır',
    text: 'İyi günler için bir hedef, zor günler için bir minimum belirle; alışkanlıklarını tek başına ya da birkaç arkadaşınla sürdür.',
    appStore: 'App Store’dan indir',
    googlePlay: 'Google Play’den indir',
    open: 'Uygulama bende var',
  },
  printedRing: {
    title: 'Halkan telefonunda',
    text: 'Uygulama yüklüyse basılı halkadaki kod bugünün alışkanlıklarını açar. Hesap gerekmez.',
  },
  invite: {
    title: '{{crew}} ekibine katıl',
    from: '{{name}} seni bir ekibe davet etti',
    habit: 'Ekibin alışkanlığı: {{habit}}',
    typeCode: 'Yeni misin? Uygulamayı indir, Ekipler’i aç ve bu kodu yaz.',
    crewFull: 'Bu ekip dolu.',
    challengeOver: 'Bu ekibin meydan okuması sona erdi.',
  },
  inviteUnknown: {
    title: 'Bu davet geçerli değil',
    text: 'Davet yenilenmiş ya da bağlantının bir kısmı eksik olabilir. Arkadaşından yenisini iste.',
  },
  inviteLimited: {
    title: 'Çok fazla deneme yapıldı',
    text: 'Bağlı olduğun ağdan çok sayıda yanlış davet kodu geldi. Bir saat sonra tekrar dene.',
  },

  privacy: {
    title: 'Gizlilik',
    text: 'Alışkanlıkların telefonunda kalır. Reklam göstermeyiz, veri satmayız.',
    sections: `Tek başına kullanırken
Hesap gerekmez. Alışkanlıkların, işaretlerin, notların ve sağlık verilerin telefonunda saklanır, bize asla ulaşmaz.

Hesabın olduğunda
Ekipler için hesap gerekir. E-posta adresini, Apple’ın ya da Google’ın sana verdiği kimliği, görünen adını, seçtiğin rengi, dilini, saat dilimini ve telefonuna bildirim göndermemizi sağlayan belirteci saklarız.
Pro satın aldıysan mağazanın bu satın alıma verdiği referansı saklar ve satın alımın hâlâ geçerli olup olmadığını mağazaya sorarız. Nasıl ödediğini asla görmeyiz.

Bir ekipteyken
Ekibin; adını, saat dilimini, paylaştığın tek alışkanlıktaki günlerini, fotoğraflarını, yorumlarını ve tepkilerini görür. Davetine sahip olan herkes senin adını ve ekibin adını, alışkanlığını ve üye sayısını görür. Sağlık verilerinden yalnızca günün sonucu gönderilir, sayı asla gönderilmez.
Bir ekipten ayrıldığında o ekipteki günlerin, fotoğrafların ve yorumların silinir.

Fotoğraflar
Fotoğraftaki konum ve diğer gizli bilgiler kaldırılır. Fotoğraf, {{photoDays}} gün sonra yorumları ve tepkileriyle birlikte silinir.

Şikâyetler ve engellemeler
Şikâyet edilen içeriği ekip yöneticisi ve biz inceleyebiliriz. Kimin şikâyet ettiği yöneticiye söylenmez. Şikâyetler {{reportDays}} gün saklanır. Engellediğin kişilere haber verilmez.

Kullanım sayıları ve çökme raporları
Uygulama, ekranların ve özelliklerin kaç kez kullanıldığını ve kodunun neresinde hata oluştuğunu gönderir. Bu veriler hesap bilgisi, cihaz kimliği, alışkanlık adı ya da yazdığın herhangi bir şeyi içermez ve {{usageDays}} gün saklanır. Gönderimi Ayarlar’daki tek bir düğmeyle kapatabilirsin.

Diğer taraflar
Apple ya da Google giriş yapmanı sağlar, ödemeleri alır ve bildirimleri iletir. Bildirimlerde ekibinin, ekip alışkanlığının ve yazan arkadaşının adı geçer. Barındırma ve e-posta sağlayıcılarımız verileri yalnızca bizim adımıza işler.

Seçeneklerin
Ayarlar’dan verilerini tek dosya olarak dışa aktarabilir ve hesabını silebilirsin. Sakladığımız verilerin bir kopyasını ya da düzeltilmesini istemek için bize yaz.`,
  },
  terms: {
    title: 'Koşullar',
    text: 'Habit Tracker Crews uygulamasını kullanarak kabul ettiklerin.',
    sections: `Ekibine iyi davran
Tacize ve kötüye kullanıma izin vermeyiz. Yasa dışı, cinsel, şiddet, nefret ya da taciz içerikli hiçbir şey paylaşma; spam gönderme ve paylaşma hakkın olmayan içerikleri yükleme.
Hesap sahibi olmak için en az 13 yaşında olmalısın. Ülkende daha yüksek bir yaş sınırı varsa o geçerlidir.

Şikâyetler
Her fotoğrafı, yorumu ya da üyeyi şikâyet edebilir, istediğin kişiyi engelleyebilirsin. Bir ekipteki şikâyetleri ekip yöneticisi karara bağlar; biz de 24 saat içinde inceleriz. Bu koşullara aykırı içeriği kaldırırız ve ilgili hesabı kapatabiliriz.

Paylaştıkların sana aittir
Bunları saklamamıza, ekibine göstermemize ve şikâyet edilirse incelememize izin verirsin.

Pro
Ödemeleri ve iadeleri App Store ya da Google Play yürütür. Abonelik, sen oradan iptal edene kadar yenilenir; iptalden sonra da ödediğin sürenin sonuna kadar devam eder. Pro sona erdiğinde, oluşturduğun hiçbir şey silinmez.

Neye söz verebiliriz?
Uygulama tıbbi tavsiye vermez. Ekiplerin kesintisiz çalışması için çaba gösteririz ama her zaman çalışacağına söz veremeyiz. Alışkanlıkların telefonunda saklanır; bu yüzden telefonunu yedekle ya da onları dışa aktar. Buradaki hiçbir madde yasal haklarını sınırlamaz.

Ayrılmak istersen
Hesabını istediğin zaman Ayarlar’dan silebilirsin.`,
  },
  deleteAccount: {
    title: 'Hesabını sil',
    text: 'Ekip hesabını istediğin zaman, uygulamadan ya da uygulama olmadan silebilirsin.',
    sections: `Uygulamadan
Ayarlar’ı aç, “Ekip hesabını sil” seçeneğine dokun ve onayla. Hesabın hemen silinir.

Uygulama olmadan
Giriş yaptığın e-posta adresinden aşağıdaki adrese yaz ve hesabını silmemizi iste.

Neler silinir?
Profilin ve tüm ekiplerdeki günlerin, fotoğrafların, yorumların ve tepkilerin silinir. Kurduğun ekip, en eski üyesinin yönetiminde devam eder. Yaptığın şikâyetler, kimliğini gösteren hiçbir bilgi olmadan en çok {{reportDays}} gün saklanır.

Neler sende kalır?
Telefonundaki alışkanlıklara dokunulmaz. Aboneliğin, sen App Store’dan ya da Google Play’den iptal edene kadar devam eder.`,
  },
  contact: {
    title: 'İletişim',
    text: 'Bu hizmet {{operator}} tarafından sunulur.',
  },
};
