# Words that do not identify a record.
stop: >-
  a, an, the, my, our, of, to, for, with, at, on, in, and, is, s, about,
  aku, saya, gue, gw, ku, nya, si, yang, yg, ke, di, dari, sama, dengan, dgn, untuk, utk, dan, itu, ini, tadi, tentang, soal
# Canonical terms that rank matches but are too common to make one, unless there is no other term.
generic: >-
  bapak, ibu, mas, mbak, kak, bang, om, tante, mr, mrs, ms,
  tagihan, tugas, tabungan, jadwal, janji, utang, dana, target, goal, fund,
  bayar, beli, bikin, buat, kirim, ambil, telepon, ketemu, make, send, get, pick, up, meet,
  nomor, nama
