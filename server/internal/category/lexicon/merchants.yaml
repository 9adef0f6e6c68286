# Brand names by category. A match is also the transaction's merchant key.
food: >
  gofood, go food, grabfood, grab food, shopeefood, shopee food, mcdonald, mcdonalds, mcd, kfc, burger king, wendys,
  pizza hut, phd, domino, dominos, hokben, hoka hoka bento, yoshinoya, marugame, sushi tei, sushi go, genki sushi,
  ichiban sushi, solaria, bakmi gm, es teler 77, richeese, mie gacoan, gacoan, d cost, dcost, ta wan, imperial kitchen,
  pepper lunch, shaburi, kintan, gyu kaku, hanamasa, subway, texas chicken, cfc, sabana, geprek bensu, wingstop,
  bebek kaleyo, pagi sore, warung steak, waroeng steak, holycow, ramen ya, golden lamian, starbucks, sbux,
  kopi kenangan, janji jiwa, fore coffee, tomoro, kopi tuku, point coffee, excelso, coffee bean, kopi nako, chatime,
  mixue, gong cha, koi the, xing fu tang, teguk, es teh indonesia, chagee, j co, jco, dunkin, krispy kreme, breadtalk,
  holland bakery, roti o, rotiboy, tous les jours, the harvest, dapur cokelat, baskin robbins, sour sally, shihlin
groceries: >
  indomaret, idm, alfamart, alfamidi, alfagift, alfa express, lawson, familymart, family mart, circle k, superindo,
  super indo, hypermart, transmart, carrefour, lotte mart, lottemart, lotte grosir, hero supermarket, ranch market,
  farmers market, grand lucky, grandlucky, foodhall, food hall, foodmart, aeon store, tip top, hari hari swalayan,
  toserba yogya, indogrosir, sayurbox, segari, astro, happyfresh, allofresh, grabmart, grab mart, gomart, yomart
transport: >
  gojek, go jek, goride, go ride, gocar, go car, grab, grabbike, grabcar, maxim, indrive, uber, bluebird, blue bird,
  green sm, xanh sm, transjakarta, jaklingko, mrt, lrt, krl, commuter line, kai commuter, damri, pertamina, mypertamina,
  shell, bp akr, spbu vivo, jasa marga, jasamarga, secure parking, sky parking, centrepark, parkee, ahass, auto 2000,
  planet ban, shop drive, spklu
shopping: >
  tokopedia, tokped, shopee, lazada, blibli, bukalapak, tiktok shop, zalora, amazon, aliexpress, ebay, shein, uniqlo,
  zara, h m, pull bear, cotton on, matahari, ramayana, sogo, metro dept, erigo, eiger, nike, adidas, puma, skechers,
  sports station, planet sports, decathlon, sepatu bata, ikea, informa, ace hardware, azko, mr diy, miniso, daiso, kkv,
  oh some, muji, erafone, ibox, digimap, electronic city, samsung, xiaomi, mothercare, toys kingdom, kidz station
bills: >
  pln, pdam, pam jaya, palyja, aetra, pgn, telkom, indihome, telkomsel, mytelkomsel, kartu halo, by u, indosat, im 3,
  xl axiata, myxl, xl prioritas, xl home, smartfren, biznet, first media, firstmedia, myrepublic, iconnet, cbn, oxygen id,
  mnc vision, transvision, bpjs, prudential, allianz, manulife, axa, aia, sinarmas msig, adira, fif, baf, home credit,
  kredivo, akulaku, spaylater, shopee paylater, gopaylater, icloud, google one, google storage, dropbox, microsoft,
  adobe, canva, openai, chatgpt, anthropic, samsat
housing: mamikos, rukita, travelio, mitra 10, depo bangunan, sejasa, kliknclean
health: >
  kimia farma, k 24, apotek century, viva health, halodoc, alodokter, klikdokter, prodia, siloam, mitra keluarga,
  rs hermina, eka hospital, mayapada hospital, optik melawai, optik seis, fithub, fit hub, celebrity fitness,
  fitness first, anytime fitness, gold s gym
education: >
  gramedia, periplus, kinokuniya, ruangguru, zenius, skill academy, udemy, coursera, duolingo, dicoding, kumon,
  english first, wall street english, cakap
entertainment: >
  netflix, spotify, youtube, disney, hotstar, vidio, viu, wetv, iqiyi, hbo, prime video, amazon prime, apple music,
  apple com, itunes, google play, joox, xxi, cinema 21, mtix, m tix, cgv, cinepolis, tix id, loket com, steampowered,
  steam games, steamgames, steam wallet, playstation, nintendo, xbox, codashop, unipin, mobile legends, free fire, pubg,
  genshin, roblox, timezone, funworld, dufan, ancol, taman safari, trans studio, inul vizta, happy puppy
travel: >
  traveloka, tiket com, agoda, booking com, trip com, airbnb, klook, expedia, reddoorz, oyo, bobobox, garuda indonesia,
  citilink, lion air, batik air, super air jet, airasia, air asia, pelita air, sriwijaya air, singapore airlines, scoot,
  kai, kereta api indonesia, whoosh, kcic, pelni, ferizy, cititrans, daytrans, novotel, ibis, favehotel, swiss belhotel
giving: kitabisa, baznas, dompet dhuafa, rumah zakat, lazismu, lazisnu, unicef, wahana visi
personalCare: >
  watsons, guardian, sociolla, sephora, body shop, erha, zap clinic, natasha skin, johnny andrean, kaizen, nakamura,
  kokuo, wardah, skintific
transfer: bibit id, bibit tumbuh, bareksa, ajaib sekuritas, stockbit, pluang, indopremier
