# Words that say what was paid for, by category. The first match in a description decides.
food: >
  makan, makanan, minum, minuman, sarapan, jajan, jajanan, camilan, cemilan, ngopi, nongkrong, bukber, takjil, traktir,
  kuliner, rumah makan, rm, warung, waroeng, warteg, warkop, warmindo, kedai, kantin, angkringan, resto, restoran, kafe,
  kafé, katering, dapur, nasi, nasgor, naspad, mie, mi ayam, bakmi, bakso, baso, soto, sate, ayam goreng, ayam bakar,
  geprek, penyet, bebek, pecel, gado gado, ketoprak, bubur, martabak, gorengan, siomay, batagor, pempek, seblak, rendang,
  gudeg, rawon, dimsum, kebab, roti, kue, donat, kopi, kopitiam, teh, jus, boba, es krim, food, foods, meal, meals,
  breakfast, brunch, lunch, dinner, eat, eating, dining, snack, snacks, drink, drinks, coffee, latte, tea, juice, cafe,
  café, restaurant, restaurants, bistro, eatery, kitchen, grill, bakery, catering, pizza, burger, sushi, ramen, steak,
  seafood, noodle, noodles, crepe, crêpe, dessert, ice cream, gelato, takeaway, takeout
groceries: >
  belanja bulanan, belanja mingguan, belanja dapur, belanjaan, bahan makanan, kebutuhan dapur, sembako, pasar, swalayan,
  toserba, kelontong, minimarket, minimart, supermarket, sayur, sayuran, buah, beras, telur, susu, daging, ikan, tahu,
  tempe, bumbu, cabai, cabe, bawang, gula, minyak goreng, galon, air mineral, elpiji, lpg, sabun, deterjen, tisu, popok,
  grocery, groceries, vegetables, fruit, fruits, milk, eggs, rice, bread, meat, diapers
transport: >
  transportasi, transport, transportation, bensin, bbm, pertalite, pertamax, solar, spbu, parkir, tol, e toll, etoll,
  ojek, ojol, taksi, angkot, bajaj, busway, bus, bis, kereta, ongkos, bengkel, servis motor, servis mobil, service motor,
  service mobil, oli, tambal ban, cuci motor, cuci mobil, fuel, petrol, gasoline, gas station, parking, toll, taxi, cab,
  ride, train, commute, car wash, car service
shopping: >
  belanja online, baju, pakaian, kaos, kemeja, celana, jaket, jilbab, hijab, sepatu, sandal, tas, jam tangan, aksesoris,
  perhiasan, elektronik, gawai, laptop, handphone, charger, mainan, perabot, mebel, butik, ongkir, shopping, clothes,
  clothing, shirt, dress, shoes, bag, fashion, boutique, gadget, electronics, headphones, furniture, toys,
  department store
bills: >
  listrik, token, air pam, tagihan air, bayar air, pulsa, kuota, paket data, internet, wifi, telepon, pascabayar,
  tv kabel, asuransi, premi, pajak, stnk, cicilan motor, cicilan mobil, paylater, utilities, utility, electricity,
  electric, water bill, phone bill, phone plan, phone credit, mobile data, data plan, insurance, tax, taxes
housing: >
  kos, kost, kosan, indekos, kontrakan, sewa rumah, sewa kamar, apartemen, kpr, cicilan rumah, tempat tinggal, ipl, pbb,
  iuran rt, iuran warga, iuran sampah, iuran keamanan, renovasi, toko bangunan, servis ac, service ac, gaji art,
  gaji pembantu, rent, mortgage, housing, apartment, home repair, plumber
health: >
  kesehatan, apotek, apotik, farmasi, obat, vitamin, dokter, klinik, puskesmas, rumah sakit, rs, rsud, rsia, bidan,
  berobat, laboratorium, vaksin, imunisasi, terapi, gigi, optik, kacamata, olahraga, futsal, badminton, renang, padel,
  health, healthcare, pharmacy, medicine, medical, doctor, dentist, dental, clinic, hospital, therapy, gym, fitness,
  pilates, kelas yoga, yoga class
education: >
  pendidikan, sekolah, spp, ukt, kuliah, kampus, universitas, pesantren, kursus, les, bimbel, pelatihan, seminar, buku,
  alat tulis, atk, fotokopi, seragam, uang pangkal, education, school, tuition, university, course, courses, book, books,
  bookstore, stationery
entertainment: >
  hiburan, bioskop, nonton, film, konser, karaoke, rekreasi, hobi, biliar, entertainment, cinema, movie, movies, concert,
  game, games, gaming, streaming, museum, bowling, hobby
travel: >
  liburan, wisata, perjalanan, jalan jalan, mudik, pesawat, tiket kereta, penginapan, hotel, hostel, villa, resort,
  homestay, paspor, umroh, umrah, travel, traveling, trip, flight, flights, airline, airlines, airways, holiday,
  vacation, tour
giving: >
  zakat, infak, infaq, sedekah, wakaf, kurban, qurban, donasi, sumbangan, amal, persembahan, perpuluhan, kolekte, masjid,
  gereja, panti asuhan, kado, hadiah, angpao, kondangan, giving, donation, donations, charity, gift, gifts, tithe, florist
personalCare: >
  perawatan, perawatan diri, kecantikan, klinik kecantikan, salon, potong rambut, pangkas, cukur, creambath, pijat,
  refleksi, kosmetik, parfum, sampo, binatu, cuci baju, laundry, personal care, barber, barbershop, haircut, spa, massage,
  facial, skincare, makeup, cosmetics, beauty, manicure
fees: >
  biaya adm, biaya admin, biaya administrasi, biaya transfer, biaya transaksi, biaya txn, biaya kartu, biaya bulanan,
  biaya layanan, biaya tarik, biaya penarikan, biaya top up, biaya topup, biaya isi saldo, biaya sms, biaya notifikasi,
  biaya bank, biaya pembayaran, biaya bi fast, biaya keterlambatan, adm, admin, meterai, materai, pajak bunga, denda,
  iuran tahunan, provisi, admin fee, annual fee, monthly fee, transfer fee, card fee, bank fee, late fee, service fee,
  atm fee, withdrawal fee, top up fee, late charge, finance charge, bank charge, bank charges, stamp duty,
  tax on interest, withholding tax
cash: >
  tarik tunai, tarikan atm, tarikan tunai, penarikan tunai, penarikan atm, tarik atm, ambil uang, ambil tunai,
  cash withdrawal, atm withdrawal, cash advance, cardless
transfer: >
  pembayaran kartu kredit, bayar kartu kredit, tagihan kartu kredit, byr kartu kredit, pemb kartu kredit,
  pelunasan kartu kredit, ke kartu kredit, kartu kredit pl, pembayaran cc, bayar cc, tagihan cc, pembayaran kk,
  credit card payment, credit card bill, pay credit card, paid credit card, payment credit card, to credit card,
  cc payment, payment cc, rekening sendiri, antar rekening sendiri, pindah dana, pindah saldo, pindah uang, antar kantong,
  ke kantong, dari kantong, tambah uang kantong, tarik uang kantong, ke tabungan, dari tabungan, nabung, menabung,
  tabungan berjangka, tabungan rencana, penempatan deposito, pencairan deposito, reksa dana, reksadana, rdn, flexi saver,
  dream saver, maxi saver, blusaving, own account, between accounts, pocket transfer, between pockets, to pocket,
  from pocket, to savings, from savings
